import {
  CLOCK_TOLERANCE_MS,
  type Fix,
  FIX_INTERVAL_MS,
  type Ping,
  SECOND,
  toInstant,
} from '@dispatch/domain';
import type { ServerClock } from './server-clock';

// With no server to ask, a clock that goes back is seen at once and made up for. One that goes
// forward looks like a gap in the fixes, until a reply shows how far the clock has moved.

/** The system nudges its clock by less. */
const LEAST_JUMP_MS = 2 * SECOND;

/** What the device's clock has done during a visit, since the server last confirmed it. */
export interface ClockWatch {
  /** Its latest reading, and what was added to that to get the server's time. */
  deviceAt: number;
  offsetMs: number;
  wentBack: boolean;
  /** The longest step between two readings that could hide a jump; 0 if there was none. */
  gapMs: number;
}

/** A ping in the outbox, with the state of the clock that timed it. */
export interface QueuedPing extends Ping {
  timedBy?: Pick<ClockWatch, 'offsetMs' | 'gapMs'>;
}

const offsetOf = (clock: ServerClock): number => clock.offset.getState() ?? 0;

export function startWatching(clock: ServerClock): ClockWatch {
  return { deviceAt: clock.device.now(), offsetMs: offsetOf(clock), wentBack: false, gapMs: 0 };
}

export function readClock(before: ClockWatch | null, clock: ServerClock): ClockWatch {
  const fresh = startWatching(clock);
  if (!before) return fresh;
  const { deviceAt } = fresh;
  const stepMs = deviceAt - before.deviceAt;
  if (stepMs < -LEAST_JUMP_MS) {
    const offsetMs = before.offsetMs - stepMs + FIX_INTERVAL_MS;
    return { ...before, deviceAt, offsetMs, wentBack: true };
  }
  return {
    deviceAt,
    offsetMs: before.wentBack ? before.offsetMs : fresh.offsetMs,
    wentBack: before.wentBack,
    gapMs: stepMs > CLOCK_TOLERANCE_MS ? Math.max(before.gapMs, stepMs) : before.gapMs,
  };
}

export function mayHaveJumped(watch: ClockWatch | null): boolean {
  return watch !== null && (watch.wentBack || watch.gapMs > 0);
}

export function timingOf(
  fix: Fix,
  { deviceAt, offsetMs, wentBack, gapMs }: ClockWatch,
): Pick<QueuedPing, 'at' | 'timeUncertain' | 'timedBy'> {
  // A fix with satellite time did not cross the gap with the device's clock.
  const isAfterGap = deviceAt + offsetMs - fix.at < gapMs / 2;
  return {
    at: toInstant(fix.at),
    ...(wentBack && { timeUncertain: true }),
    timedBy: { offsetMs, gapMs: isAfterGap ? gapMs : 0 },
  };
}

/** Whether the server has to be asked for the time before these can be sent. */
export function needsClockCheck(pings: readonly QueuedPing[], clock: ServerClock): boolean {
  return !clock.isConfirmed() && pings.some(({ timedBy }) => timedBy && timedBy.gapMs > 0);
}

/** A ping as it is sent, given what has been learnt about the clock since it was recorded. */
export function retimed({ timedBy, ...ping }: QueuedPing, clock: ServerClock): Ping {
  const forwardMs = timedBy ? timedBy.offsetMs - offsetOf(clock) : 0;
  if (!timedBy || Math.abs(forwardMs) <= CLOCK_TOLERANCE_MS) return ping;
  const wasInGap = forwardMs > 0 && timedBy.gapMs >= forwardMs - CLOCK_TOLERANCE_MS;
  return wasInGap
    ? { ...ping, at: toInstant(Date.parse(ping.at) - forwardMs), timeUncertain: true }
    : { ...ping, clockJumped: true };
}
