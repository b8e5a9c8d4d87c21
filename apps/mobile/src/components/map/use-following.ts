import type { Position } from '@dispatch/domain';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type Camera,
  cameraKey,
  cameraNear,
  clampZoom,
  fitCamera,
  keepsInView,
  showsWell,
  type Size,
} from './camera';
import type { SurfaceHandle } from './types';

interface Options {
  surface: RefObject<SurfaceHandle | null>;
  size: Size;
  followed: Position[];
  pinCount: number;
  startNear: Position[];
  /** A change resumes following. */
  resumeKey: string;
  /** The one pin that is followed, if any. Zooming keeps it in view, and only a drag lets it go. */
  picked: { id: string; position: Position } | undefined;
  onUnpick?: () => void;
}

/** A gesture has ended once the view has been still for this long. */
const GESTURE_END_MS = 250;
const LEAST_ZOOM_CHANGE = 0.05;

interface Following {
  isFollowing: boolean;
  /** The view as it is, or as it will be once a move that was asked for has ended. */
  getCamera(): Camera;
  onCameraChange(camera: Camera): void;
  /** Leaves the view where it is, or moves it for the user. */
  stop(moveTo?: Camera): void;
  zoomBy(levels: number): void;
  onMoveByHand(): void;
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
  picked,
  onUnpick,
}: Options): Following {
  const [resumeCount, setResumeCount] = useState(0);
  const runOf = (pickedId?: string): string => `${resumeKey} ${pickedId} ${resumeCount}`;
  const run = runOf(picked?.id);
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

  function stop(moveTo?: Camera): void {
    setStoppedRun(onUnpick ? runOf() : run);
    if (picked) onUnpick?.();
    if (moveTo) move(moveTo);
    else asked.current = null;
  }

  const [chosen, setChosen] = useState<{ run: string; zoom: number } | null>(null);
  if (chosen && chosen.run !== run) setChosen(null);
  function zoomTo(zoom: number): void {
    if (!picked || !isFollowing) return stop({ center: getCamera().center, zoom });
    setChosen({ run, zoom });
    move({ center: picked.position, zoom });
  }

  // Only its end tells a wheel or a pinch from a drag.
  const [gesture, setGesture] = useState<{ zoomBefore: number } | null>(null);
  const endGesture = useEffectEvent((zoomBefore: number) => {
    const { zoom } = shown.current;
    setGesture(null);
    asked.current = null;
    if (Math.abs(zoom - zoomBefore) < LEAST_ZOOM_CHANGE) stop();
    else zoomTo(zoom);
  });
  useEffect(() => {
    if (!gesture) return undefined;
    const timer = setTimeout(() => endGesture(gesture.zoomBefore), GESTURE_END_MS);
    return () => clearTimeout(timer);
  }, [gesture]);

  const knownPinCount = useRef(pinCount);
  const follow = useEffectEvent((isForced: boolean) => {
    // A new pin is in view from its first frame.
    const hasNewPin = pinCount > knownPinCount.current;
    knownPinCount.current = pinCount;
    if (!isFollowing || gesture || followed.length + startNear.length === 0) return;
    if (picked && chosen?.run === run) {
      if (!keepsInView(getCamera(), [picked.position], size))
        move({ center: picked.position, zoom: chosen.zoom });
    } else if (isForced || followed.length === 0 || !showsWell(getCamera(), followed, size)) {
      move(bestView(), hasNewPin);
    }
  });
  const hasPositions = followed.length > 0;
  useLayoutEffect(() => follow(true), [run, hasPositions]);
  useLayoutEffect(() => follow(false), [followed, startNear, size]);

  return {
    isFollowing,
    getCamera,
    onCameraChange(camera) {
      shown.current = camera;
      if (gesture) setGesture({ ...gesture });
    },
    stop,
    zoomBy: (levels) => zoomTo(clampZoom(getCamera().zoom + levels)),
    onMoveByHand() {
      if (!picked || !isFollowing) stop();
      else setGesture({ zoomBefore: gesture?.zoomBefore ?? getCamera().zoom });
    },
    resume: () => setResumeCount((count) => count + 1),
  };
}
