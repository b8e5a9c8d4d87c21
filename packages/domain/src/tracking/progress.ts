import { distanceM, type Position } from '../geometry';
import { MINUTE } from '../time';

const CHECKPOINT_EVERY_MS = 3 * MINUTE;

/** An earlier position of a dot, and the length of its trail since. */
export interface Checkpoint extends Position {
  at: number;
  travelledM: number;
}

/**
 * The checkpoints after a dot has moved on, oldest first. There are at most three, and the first
 * is three to six minutes old once the trail is that long.
 */
export function checkpointsAfter(
  checkpoints: readonly Checkpoint[],
  from: Position | null,
  { lat, lon, at }: Position & { at: number },
): Checkpoint[] {
  const movedM = from ? Math.round(distanceM(from, { lat, lon })) : 0;
  const recent = checkpoints
    .filter((checkpoint) => at - checkpoint.at <= 2 * CHECKPOINT_EVERY_MS)
    .map((checkpoint) => ({ ...checkpoint, travelledM: checkpoint.travelledM + movedM }));
  const isDue = at - (recent.at(-1)?.at ?? -Infinity) >= CHECKPOINT_EVERY_MS;
  return isDue ? [...recent, { lat, lon, at, travelledM: 0 }] : recent;
}
