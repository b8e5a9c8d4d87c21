import type { Position } from '@dispatch/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Camera, ZOOM } from './camera';

/** The usual limit for the second click of a double click. */
const DOUBLE_CLICK_MS = 500;
const ZOOM_IN_LEVELS = 3;

interface Placing {
  /** The tap that becomes the pin unless a second one follows. */
  tapped: Position | null;
  tap(position: Position): void;
  cancel(): void;
}

/** Further out, a fingertip covers several streets. */
export const canPlaceAt = (zoom: number): boolean => zoom >= ZOOM.street - 0.01;

let finishTap: (() => void) | undefined;

/** Acts now on a tap that still waits for a second one, so that a quick Save has its pin. */
export function finishPlacing(): void {
  finishTap?.();
}

/** Turns a single tap into a pin, or into a closer view when the map is too far out for one. */
export function usePlacing(options: {
  getCamera(): Camera;
  moveTo(camera: Camera): void;
  onPlace(position: Position): void;
}): Placing {
  const [tapped, setTapped] = useState<Position | null>(null);
  const zoomOrPlace = useEffectEvent((position: Position) => {
    const { zoom } = options.getCamera();
    setTapped(null);
    if (canPlaceAt(zoom)) options.onPlace(position);
    else
      options.moveTo({ center: position, zoom: Math.min(zoom + ZOOM_IN_LEVELS, ZOOM.closestFit) });
  });

  useEffect(() => {
    if (!tapped) return undefined;
    finishTap = () => zoomOrPlace(tapped);
    const timer = setTimeout(finishTap, DOUBLE_CLICK_MS);
    return () => {
      finishTap = undefined;
      clearTimeout(timer);
    };
  }, [tapped]);

  return {
    tapped,
    tap: (position) => setTapped((first) => (first ? null : position)),
    cancel: () => setTapped(null),
  };
}
