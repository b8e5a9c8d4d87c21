import type { StepResult, WorkState, WorkTask } from '@dispatch/client';
import { useStore } from 'zustand';
import { useSession } from '@/queries/session';
import type { LocationView, TechnicianRuntime } from '@/runtime/session';

export function useTechnician(): TechnicianRuntime {
  const { technician } = useSession();
  // eslint-disable-next-line lingui/no-unlocalized-strings -- For a crash report.
  if (!technician) throw new Error('This screen needs the phone’s storage to be open');
  return technician;
}

export function useWork<Slice>(select: (state: WorkState) => Slice): Slice {
  return useStore(useTechnician().work.store, select);
}

export function useWorkTask(id: string): WorkTask | undefined {
  return useWork(({ tasks }) => tasks.find((task) => task.id === id));
}

export function useLocation<Slice>(select: (state: LocationView) => Slice): Slice {
  return useStore(useTechnician().location, select);
}

/** Turns a step that was not stored into an error, for the form that shows it. */
export function requireStored(result: StepResult): void {
  if (!result.ok) throw new Error(result.message);
}
