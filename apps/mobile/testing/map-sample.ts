import type { MapPin, TrailSegment } from '@/components/map/types';

export const SIZE = { width: 400, height: 600 };

export const customer: MapPin = {
  id: 'c',
  testID: 'customer',
  kind: 'customer',
  position: { lat: 48.12, lon: 11.5 },
  status: 'en_route',
  title: 'Corner <b>Alterations</b>',
};

export const technician: MapPin = {
  id: 'a',
  testID: 'technician-a',
  kind: 'technician',
  position: { lat: 48.1, lon: 11.5 },
  status: 'en_route',
  title: 'Technician A',
  caption: 'last seen just now',
  accuracyM: 400,
};

export const moved: MapPin = { ...technician, position: { lat: 48.105, lon: 11.5 } };

export const trail: TrailSegment[] = [
  {
    isGap: false,
    points: [
      { lat: 48.1, lon: 11.49 },
      { lat: 48.1, lon: 11.495 },
    ],
  },
  { isGap: true, points: [{ lat: 48.1, lon: 11.495 }, technician.position] },
];
