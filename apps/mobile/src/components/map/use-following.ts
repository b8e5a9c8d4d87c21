import type { Position } from '@dispatch/domain';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type Camera, cameraKey, cameraNear, fitCamera, showsWell, type Size } from './camera';
import type { SurfaceHandle } from './types';

interface Options {
  surface: RefObject<SurfaceHandle | null>;
  size: Size;
  followed: Position[];
  pinCount: number;
  startNear: Position[];
  /** A change resumes following. */
  resumeKey: string;
}

interface Following {
  isFollowing: boolean;
  /** The view as it is, or as it will be once a move that was asked for has ended. */
  getCamera(): Camera;
  onCameraChange(camera: Camera): void;
  /** Leaves the view where it is, or moves it for the user. */
  stop(moveTo?: Camera): void;
  resume(): void;
}

/** Keeps positions in view until the user moves the map. */
export function useFollowing({
  surface,
  size,
  followed,
  pinCount,
  startNear,
  resumeKey,
}: Options): Following {
  const [resumeCount, setResumeCount] = useState(0);
  const run = `${resumeKey} ${resumeCount}`;
  const [stoppedRun, setStoppedRun] = useState<string | null>(null);
  if (stoppedRun !== null && stoppedRun !== run) setStoppedRun(null);
  const isFollowing = stoppedRun !== run;

  const bestView = (): Camera =>
    followed.length > 0 ? fitCamera(followed, size) : cameraNear(startNear, size);
  const [firstView] = useState(bestView);
  const shown = useRef(firstView);
  const asked = useRef<Camera | null>(firstView);
  const getCamera = (): Camera => asked.current ?? shown.current;

  function move(camera: Camera, isInstant = false): void {
    if (cameraKey(camera) === cameraKey(getCamera())) return;
    asked.current = camera;
    surface.current?.moveTo(camera, isInstant);
  }

  const knownPinCount = useRef(pinCount);
  const follow = useEffectEvent((isForced: boolean) => {
    // A new pin is in view from its first frame.
    const hasNewPin = pinCount > knownPinCount.current;
    knownPinCount.current = pinCount;
    if (!isFollowing || followed.length + startNear.length === 0) return;
    if (isForced || followed.length === 0 || !showsWell(getCamera(), followed, size)) {
      move(bestView(), hasNewPin);
    }
  });
  const hasPositions = followed.length > 0;
  useLayoutEffect(() => follow(true), [run, hasPositions]);
  useLayoutEffect(() => follow(false), [followed, startNear, size]);

  return {
    isFollowing,
    getCamera,
    onCameraChange: (camera) => void (shown.current = camera),
    stop(moveTo) {
      setStoppedRun(run);
      if (moveTo) move(moveTo);
      else asked.current = null;
    },
    resume: () => setResumeCount((count) => count + 1),
  };
}
