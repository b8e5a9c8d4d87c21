import { type Overlay, visitAmong } from '../state/overlay';
import type { LocalStore, Update } from '../storage/local-store';
import type { Saved } from '../storage/saved';

const MOST_KEPT = 50;

function afterVisitChanges(overlay: Overlay, saved: Saved, update: Update): Update {
  const before = visitAmong(overlay(saved));
  const next = { ...saved, ...update };
  const after = visitAmong(overlay(next));
  if (before?.id === after?.id) return update;

  const cameBack = update.restore && after?.task.id !== before?.task.id ? after : null;
  const ids = [before, cameBack].flatMap((visit) => visit?.id ?? []);
  const { claim } = next;
  const isClaimOver =
    cameBack ||
    claim?.taskId !== after?.task.id ||
    (before && claim?.answer?.visitId === before.id);
  return {
    ...update,
    endedVisitIds: [...saved.endedVisitIds, ...ids].slice(-MOST_KEPT),
    claim: isClaimOver ? null : claim,
  };
}

/**
 * Notes a visit that leaves the screen, in the same write. If a restore or a late step brings it
 * back, nothing is shared until its technician taps to go on.
 */
export function notingEndedVisits(local: LocalStore, overlay: Overlay): LocalStore {
  return {
    ...local,
    commit: (decide) =>
      local.commit((saved) => {
        const update = decide(saved);
        return update && afterVisitChanges(overlay, saved, update);
      }),
  };
}
