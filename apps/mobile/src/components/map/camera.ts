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

export const ZOOM = { min: 2, town: 11, street: 14, closestFit: 16, max: 20 } as const;
/** Whole levels would leave up to half of a small map unused. */
const ZOOM_STEP = 0.25;

const WORLD: Camera = { center: { lat: 25, lon: 0 }, zoom: ZOOM.min };
const EQUATOR_M = 40_075_017;
const POLE_LIMIT = 85;
/** Room for the labels and the controls, and for a driver to move before the view has to. */
const FIT_MARGIN = { top: 64, right: 96, bottom: 84, left: 64 };
/** A followed pin that comes nearer than this to an edge moves the view. */
const KEEP_MARGIN = { top: 28, right: 80, bottom: 62, left: 28 };

const worldPixels = (zoom: number): number => 256 * 2 ** zoom;
const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const clampZoom = (zoom: number): number => clamp(zoom, ZOOM.min, ZOOM.max);

export const roundZoomDown = (zoom: number): number => Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;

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

export function fitCamera(
  positions: Position[],
  size: Size,
  closest: number = ZOOM.closestFit,
): Camera {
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
  const room = (length: number, margins: number): number => Math.max(length - margins, length / 3);
  const scale = Math.min(
    room(size.width, FIT_MARGIN.left + FIT_MARGIN.right) / (box.right - box.left),
    room(size.height, FIT_MARGIN.top + FIT_MARGIN.bottom) / (box.bottom - box.top),
  );
  const zoom = clamp(roundZoomDown(Math.log2(scale / 256)), ZOOM.min, closest);
  const offset = (margin: number): number => margin / worldPixels(zoom);
  return {
    center: unflatten({
      x: (box.left + box.right + offset(FIT_MARGIN.right - FIT_MARGIN.left)) / 2,
      y: (box.top + box.bottom + offset(FIT_MARGIN.bottom - FIT_MARGIN.top)) / 2,
    }),
    zoom,
  };
}

/** Whether a view that follows these positions can stay. One that moved with each would hide all movement. */
export function showsWell(camera: Camera, positions: Position[], size: Size): boolean {
  return fitCamera(positions, size).zoom < camera.zoom + 1 && keepsInView(camera, positions, size);
}

export function keepsInView(camera: Camera, positions: Position[], size: Size): boolean {
  return positions.every((position) => {
    const { x, y } = toPoint(position, camera, size);
    return (
      x >= KEEP_MARGIN.left &&
      y >= KEEP_MARGIN.top &&
      x <= size.width - KEEP_MARGIN.right &&
      y <= size.height - KEEP_MARGIN.bottom
    );
  });
}

/** Shows the places, or the town around the first if they are spread wider than that. */
export function cameraNear(places: Position[], size: Size): Camera {
  const camera = fitCamera(places, size);
  return places[0] && camera.zoom < ZOOM.town ? { center: places[0], zoom: ZOOM.town } : camera;
}

/** The view whose edges are these. Mercator's middle is not the mean of the two latitudes. */
export function cameraOfBounds(southWest: Position, northEast: Position, size: Size): Camera {
  const [from, to] = [flatten(southWest), flatten(northEast)];
  const span = (to.x - from.x + 1) % 1;
  return {
    center: unflatten({ x: from.x + span / 2, y: (from.y + to.y) / 2 }),
    zoom: clampZoom(Math.log2(size.width / span / 256)),
  };
}

/** Equal for views that differ by less than a pixel. */
export function cameraKey({ center, zoom }: Camera): string {
  return `${center.lat.toFixed(6)} ${center.lon.toFixed(6)} ${zoom.toFixed(3)}`;
}
