import type { StepResult, WorkTask } from '@dispatch/client';
import type { Rule } from '@dispatch/domain';
import { useEffect, useState } from 'react';
import { confirmByTouch } from '@/platform/haptics';
import { useTechnician } from '../use-technician';

/** The button changes its meaning under the thumb, so the second half of a double tap is ignored. */
const DOUBLE_TAP_MS = 500;

interface Steps {
  take: (rule: Rule, note?: string) => Promise<StepResult>;
  isSettling: boolean;
}

export function useSteps(task: WorkTask): Steps {
  const { work, location, requestLocationPermission } = useTechnician();
  const [settledStatus, setSettledStatus] = useState(task.status);

  useEffect(() => {
    const timer = setTimeout(() => setSettledStatus(task.status), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [task.status]);

  async function take(rule: Rule, note?: string): Promise<StepResult> {
    const result = await work.takeStep({
      taskId: task.id,
      from: task.status,
      toStatus: rule.to,
      note: note || undefined,
    });
    if (!result.ok) return result;

    confirmByTouch();
    const { sharingEnabled, permission } = location.getState();
    if (rule.action === 'start_travel' && sharingEnabled && permission === 'undetermined')
      void requestLocationPermission();
    return result;
  }

  return { take, isSettling: settledStatus !== task.status };
}
