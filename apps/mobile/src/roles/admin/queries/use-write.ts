import type { Api } from '@dispatch/client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/queries/session';

/**
 * Calls the API to change something, then refreshes what is on screen. It does so after a failure
 * too: a conflict means the screen was out of date, and a lost reply may have been applied.
 */
export function useWrite(): Api['call'] {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (call: Parameters<Api['call']>) => api.call(...call),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  return ((...call) => mutateAsync(call)) as Api['call'];
}
