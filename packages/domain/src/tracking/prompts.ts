import { distanceM, type Position, positionOf } from '../geometry';
import type { Status } from '../records/status';
import { isApproximate } from './contact';
import type { Fix } from './fixes';

// The two distances of a prompt differ, so that drift at an edge does not ask again and again.
const ARRIVAL = { showWithinM: 100, hideBeyondM: 250 };
const DEPARTURE = { showBeyondM: 1000, hideWithinM: 250 };

type Prompt = 'not_yet' | 'showing' | 'dismissed';

/** The questions that a technician's position raises during a visit. Neither changes a status. */
export interface Prompts {
  /** "Arrived?" */
  arrivalPrompt: Prompt;
  /** "Still on this visit?" */
  departurePrompt?: Prompt;
  /** The first precise position on site. The customer's pin may be off. */
  site?: Position | null;
}

function arrivalAfter(prompt: Prompt, awayM: number): Prompt {
  if (prompt === 'not_yet' && awayM <= ARRIVAL.showWithinM) return 'showing';
  return prompt === 'showing' && awayM > ARRIVAL.hideBeyondM ? 'not_yet' : prompt;
}

/** Someone who fetched a part and came back is asked again when they next leave. */
function departureAfter(prompt: Prompt, awayM: number): Prompt {
  if (awayM <= DEPARTURE.hideWithinM) return 'not_yet';
  return prompt === 'not_yet' && awayM > DEPARTURE.showBeyondM ? 'showing' : prompt;
}

export function promptsAfter(
  before: Prompts | null,
  fix: Fix,
  { status, pin }: { status: Status; pin: Position | null },
): Prompts {
  const { arrivalPrompt = 'not_yet', departurePrompt = 'not_yet', site = null } = before ?? {};
  const prompts = { arrivalPrompt, departurePrompt, site };
  const fromPinM = pin ? distanceM(fix, pin) : Infinity;
  if (isApproximate(fix.accuracyM)) {
    const isSurelyAway = fromPinM - (fix.accuracyM ?? 0) > ARRIVAL.hideBeyondM;
    return isSurelyAway
      ? { ...prompts, arrivalPrompt: arrivalAfter(arrivalPrompt, fromPinM) }
      : prompts;
  }
  if (status !== 'on_site')
    return { ...prompts, arrivalPrompt: arrivalAfter(arrivalPrompt, fromPinM) };

  const awayM = Math.min(fromPinM, distanceM(fix, site ?? fix));
  return {
    arrivalPrompt,
    departurePrompt: departureAfter(departurePrompt, awayM),
    site: site ?? positionOf(fix),
  };
}
