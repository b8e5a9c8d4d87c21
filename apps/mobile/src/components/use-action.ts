import { useRef, useState } from 'react';
import { messageOf } from './format';

export interface AsyncAction {
  run: (work: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  error: string | null;
}

/** Runs what a button does, once at a time, and keeps the reason when it fails. */
export function useAction(): AsyncAction {
  const [state, setState] = useState({ isBusy: false, error: null as string | null });
  const isRunning = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await work().then(() => null, messageOf);
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { run, ...state };
}
