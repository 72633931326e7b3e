import { router } from 'expo-router';

import { useUpload } from '../../../api';
import { useDevice, type LocalFile } from '../../../device';
import { useToast } from '../../../ui';
import { usePreviewStatement } from '../queries';

/** Picks a statement, uploads it, and opens its preview. */
export function useStatementUpload() {
  const { files } = useDevice();
  const toast = useToast();
  const upload = useUpload('Spreadsheet');
  const preview = usePreviewStatement();

  function openPreview(fileId: string, fileName: string) {
    preview.mutate(
      { body: { fileId, fileName } },
      { onSuccess: ({ id }) => router.push(`/operator/statement-import/${id}`) },
    );
  }

  function uploadStatement(file: LocalFile | null) {
    if (file === null) return;
    preview.reset();
    upload.mutate(file, { onSuccess: ({ id }) => openPreview(id, file.name) });
  }

  function pickStatement() {
    files.pickFile('spreadsheet').then(uploadStatement, toast.showError);
  }

  return {
    pickStatement,
    pendingFile: upload.isPending || preview.isPending ? upload.variables : undefined,
    isReading: preview.isPending,
    progress: upload.progress,
    error: upload.error ?? preview.error,
  };
}
