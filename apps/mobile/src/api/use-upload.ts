import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalFile } from '../device';
import type { FilePurpose } from './api-types';
import { useApi } from './ApiProvider';

/** Returns a mutation from a local file to its `{ id }`, with `progress` from 0 to 1. */
export function useUpload(purpose: FilePurpose) {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: LocalFile) => api.uploadFile(purpose, file, setProgress),
    onMutate: () => setProgress(0),
  });

  return { ...mutation, progress };
}
