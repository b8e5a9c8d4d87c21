// A stand-in for react-native-maps 1.27.2, written from its source, faults included. It has no
// Marker or Circle, so using one fails the test.
import type * as React from 'react';
import { isIos } from './phone';

interface LatLng {
  latitude: number;
  longitude: number;
}
interface Camera {
  center: LatLng;
  zoom: number;
}
interface Line {
  nativeId: number;
  coordinates: LatLng[];
  lineDashPattern?: number[];
  lineCap?: string;
}
interface Props {
  ref: React.Ref<unknown>;
  children: React.ReactNode;
  initialCamera: Camera;
  onMapReady(): void;
  onRegionChangeStart(region: object, details: { isGesture: boolean }): void;
  onRegionChange(region: object, details: { isGesture: boolean }): void;
}

const react = (): typeof React => require('react');

/** The visible bounds' middle and spans (OnRegionChangeEvent.java; AIRGoogleMap.mm:753). */
function regionOf({ center, zoom }: Camera, size: { width: number; height: number }) {
  const radiansPerPoint = (2 * Math.PI) / (256 * 2 ** zoom);
  const [south, north] = [-0.5, 0.5].map((share) => {
    const y = Math.asinh(Math.tan((center.latitude * Math.PI) / 180));
    return (Math.atan(Math.sinh(y + share * size.height * radiansPerPoint)) * 180) / Math.PI;
  }) as [number, number];
  const span = (size.width * radiansPerPoint * 180) / Math.PI;
  const crossesDateLine = Math.abs(center.longitude) + span / 2 > 180;
  return {
    latitude: (south + north) / 2,
    longitude: center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: crossesDateLine && !isIos ? span - 360 : span,
  };
}

export class NativeMap {
  static mounted: NativeMap | undefined;
  static size = { width: 0, height: 0 };
  camera: Camera;
  isReady = false;
  /** React's children, the map's own list of them, and what is on the screen. */
  private children: number[] = [];
  private features: number[] = [];
  private readonly drawn = new Map<number, Line>();

  constructor(
    public props: Props,
    private readonly redraw: () => void,
  ) {
    this.camera = props.initialCamera;
  }

  becomeReady() {
    this.isReady = true;
    this.redraw();
    this.props.onMapReady();
  }

  /** A move that is asked for before the map is ready is dropped. */
  moveTo(camera: Camera, isGesture = false) {
    if (!this.isReady) return;
    this.props.onRegionChangeStart(regionOf(this.camera, NativeMap.size), { isGesture });
    this.camera = camera;
    this.props.onRegionChange(regionOf(camera, NativeMap.size), { isGesture });
  }

  /** Android forgets its children, whose lines then stay for good (MapView.java:381). */
  detach() {
    if (!isIos) this.features = [];
  }

  /** Applies React's removals, insertions and updates, and returns the lines that have a length. */
  commit(lines: Line[]) {
    const ids = lines.map(({ nativeId }) => nativeId);
    for (const [index, id] of [...this.children.entries()].reverse()) {
      if (!ids.includes(id)) this.drawn.delete(this.features.splice(index, 1)[0]!);
    }
    for (const [index, line] of lines.entries()) {
      const isNew = !this.children.includes(line.nativeId);
      // Android overwrites the child at that index (MapView.java:1186).
      if (isNew) this.features.splice(index, isIos ? 0 : 1, line.nativeId);
      // iOS keeps the old path when it is given none (AIRGoogleMapPolyline.m, setCoordinates).
      const isIgnored = isIos && line.coordinates.length === 0;
      if ((isNew || this.drawn.has(line.nativeId)) && !isIgnored)
        this.drawn.set(line.nativeId, line);
    }
    this.children = ids;
    return [...this.drawn.values()].filter(
      ({ coordinates }) => new Set(coordinates.map((at) => JSON.stringify(at))).size > 1,
    );
  }
}

/** Caps are round unless given, and Android then draws dots for dashes (MapPolyline.java:141). */
export function patternOf({ lineDashPattern, lineCap = 'round' }: Line) {
  if (!lineDashPattern) return 'solid';
  return !isIos && lineCap === 'round' ? 'dots' : 'dashes';
}

let lineCount = 0;

export const reactNativeMaps = {
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  Polyline(props: object) {
    const [nativeId] = react().useState(() => lineCount++);
    return react().createElement('Polyline', { ...props, nativeId });
  },
  default: function MapView(props: Props) {
    const { createElement, useEffect, useImperativeHandle, useReducer, useState } = react();
    const [, redraw] = useReducer((count: number) => count + 1, 0);
    const [map] = useState(() => new NativeMap(props, redraw));
    useEffect(() => {
      Object.assign(map, { props });
      NativeMap.mounted = map;
      return () => void (NativeMap.mounted = undefined);
    });
    const moveTo = (camera: Camera) => map.moveTo(camera);
    useImperativeHandle(props.ref, () => ({ animateCamera: moveTo, setCamera: moveTo }));
    const { ref, children, ...others } = props;
    // MapView.tsx holds its children back until the map is ready.
    return createElement('NativeMap', { testID: 'native-map', ...others }, map.isReady && children);
  },
};
