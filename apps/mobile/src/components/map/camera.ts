import type { Position } from '@dispatch/domain';

/** Zoom levels are Web Mercator's, which every form of the map shares. */
export interface Camera {
  center: Position;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const ZOOM = { min: 2, closestFit: 16, max: 20 } as const;

const WORLD: Camera = { center: { lat: 25, lon: 0 }, zoom: ZOOM.min };
const EQUATOR_M = 40_075_017;
const POLE_LIMIT = 85;
/** Room for the labels, and for the controls at the right. */
const FIT_MARGIN = { x: 96, y: 72 };

const worldPixels = (zoom: number): number => 256 * 2 ** zoom;
const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const clampZoom = (zoom: number): number => clamp(zoom, ZOOM.min, ZOOM.max);

/** The world as a unit square. */
function flatten({ lat, lon }: Position): Point {
  const radians = (clamp(lat, -POLE_LIMIT, POLE_LIMIT) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function unflatten({ x, y }: Point): Position {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lon: (x - Math.floor(x) - 0.5) * 360 };
}

/** The shorter way round, so that both sides of the date line are neighbours. */
const eastward = (from: number, to: number): number => to - from - Math.round(to - from);

export function toPoint(position: Position, camera: Camera, size: Size): Point {
  const [place, center] = [flatten(position), flatten(camera.center)];
  return {
    x: eastward(center.x, place.x) * worldPixels(camera.zoom) + size.width / 2,
    y: (place.y - center.y) * worldPixels(camera.zoom) + size.height / 2,
  };
}

export function toPosition(point: Point, camera: Camera, size: Size): Position {
  const center = flatten(camera.center);
  return unflatten({
    x: center.x + (point.x - size.width / 2) / worldPixels(camera.zoom),
    y: center.y + (point.y - size.height / 2) / worldPixels(camera.zoom),
  });
}

export function metersPerPixel({ center, zoom }: Camera): number {
  return (EQUATOR_M * Math.cos((center.lat * Math.PI) / 180)) / worldPixels(zoom);
}

export function fitCamera(positions: Position[], size: Size): Camera {
  const [first, ...others] = positions.map(flatten);
  if (!first) return WORLD;
  const box = { left: first.x, right: first.x, top: first.y, bottom: first.y };
  for (const { x, y } of others) {
    const near = first.x + eastward(first.x, x);
    box.left = Math.min(box.left, near);
    box.right = Math.max(box.right, near);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  const room = (length: number, margin: number): number =>
    Math.max(length - 2 * margin, length / 3);
  const scale = Math.min(
    room(size.width, FIT_MARGIN.x) / (box.right - box.left),
    room(size.height, FIT_MARGIN.y) / (box.bottom - box.top),
  );
  return {
    center: unflatten({ x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 }),
    zoom: clamp(Math.floor(Math.log2(scale / 256)), ZOOM.min, ZOOM.closestFit),
  };
}
