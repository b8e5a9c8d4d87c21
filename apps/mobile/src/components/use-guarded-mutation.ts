import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { messageOf } from './format';

export interface GuardedMutation<Input = void> {
  mutate: (input: Input) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** A mutation for a button: it runs once at a time, even if a second tap beats the next render. */
export function useGuardedMutation<Input = void, Result = unknown>(
  mutationFn: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
): GuardedMutation<Input> {
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    ...options,
    mutationFn: (input: Input) => mutationFn(input),

    gcTime: 0,
    onSettled: () => {
      isRunning.current = false;
    },
  });
  return {
    isPending,
    errorMessage: error && messageOf(error),
    mutate(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
  };
}
