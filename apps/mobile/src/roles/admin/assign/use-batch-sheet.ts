import { useState } from 'react';
import { counted } from '@/components/format';
import { confirmByTouch } from '@/platform/haptics';
import { type BatchResult, taskName } from './batch';
import { showFailure, useSheetAction } from './use-sheet-action';

interface BatchSheet {
  run: (work: () => Promise<BatchResult>) => void;
  isBusy: boolean;
  error: string | null;
  /** Set when some tasks were refused: the sheet then stays, to name them. */
  report: BatchResult | undefined;
}

/** The course of a sheet that changes several tasks at once. `verb` is "moved" or "booked". */
export function useBatchSheet(subject: string, verb: string, onClose: () => void): BatchSheet {
  const action = useSheetAction(`${subject} may not have been ${verb}`);
  const [report, setReport] = useState<BatchResult>();

  function finish(result: BatchResult): void {
    const { done, refused } = result;
    if (done.length > 0) confirmByTouch();
    if (action.isOpen()) return refused.length > 0 ? setReport(result) : onClose();
    if (refused.length === 0) return;
    const names = refused.map(({ task }) => taskName(task)).join(', ');
    showFailure(`${counted(refused.length, 'task')} could not be ${verb}`, names);
  }

  return { ...action, report, run: (work) => void action.run(() => work().then(finish)) };
}
