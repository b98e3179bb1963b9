import { useMutation } from '@tanstack/react-query';
import { useClient } from './client';
import type { Http } from './http';

/** Sends a change, and stays pending until every query under `queryKey` shows it. */
export const useChange = <Input = void, Result = void>(
  queryKey: string[],
  send: (http: Http, input: Input) => Promise<Result>,
) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: Input) => send(http, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
};
