import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api';
import { useDevice } from '../../device';
import { useToast } from '../../ui';
import type { DocumentSource } from './document-source';

/** Downloads once for each mount. An invalidation would repeat the download and its audit entry. */
export function useDownloadedFile({ path, title, fileName = title }: DocumentSource) {
  const api = useApi();
  return useQuery({
    queryKey: ['download', path, fileName],
    queryFn: () => api.downloadFile(path, fileName),
    staleTime: 'static',
  });
}

/** Returns a mutation that downloads a document and opens the share sheet. A failure is a toast. */
export function useShareDocument() {
  const api = useApi();
  const { files } = useDevice();
  const toast = useToast();

  return useMutation({
    mutationFn: async ({ path, title, fileName = title }: DocumentSource) =>
      files.shareFile(await api.downloadFile(path, fileName)),
    onError: toast.showError,
  });
}
