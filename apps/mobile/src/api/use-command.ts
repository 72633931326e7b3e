import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '../device';
import { isRejection } from './api-error';
import type { ApiPath, CommandMethod, RequestInput, ResponseBody } from './api-types';
import { useApi } from './ApiProvider';
import { createIdempotentRunner, type AttemptStore } from './idempotency';

interface CommandOptions {
  /** False for a frequent command whose effect arrives as an event. Default: true. */
  refetchesOnSuccess?: boolean;
  /** Default: a store in memory, which lasts as long as the hook is mounted. */
  attemptStore?: AttemptStore;
}

/** Returns a mutation for a writing endpoint: `command.mutate({ path, body }, { onSuccess })`. */
export function useCommand<Method extends CommandMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  { refetchesOnSuccess = true, attemptStore }: CommandOptions = {},
): UseMutationResult<ResponseBody<Method, Path>, Error, RequestInput<Method, Path>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { system } = useDevice();
  const [runIdempotently] = useState(() => createIdempotentRunner(system.createUuid, attemptStore));

  return useMutation({
    mutationFn: (input) =>
      runIdempotently({ path, input }, (idempotencyKey) =>
        api.sendRequest(method, path, input, { 'Idempotency-Key': idempotencyKey }),
      ),
    onSettled(_data, error) {
      // A rejection often means that the screen showed stale data. The refetch is not awaited: it
      // can unmount the caller, and React Query then skips the caller's `onSuccess`.
      const shouldRefetch = error === null ? refetchesOnSuccess : isRejection(error);
      if (shouldRefetch) void queryClient.invalidateQueries();
    },
  });
}
