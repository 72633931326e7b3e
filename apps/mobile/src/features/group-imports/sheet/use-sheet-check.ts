import { useUpload } from '../../../api';
import type { LocalFile } from '../../../device';
import { usePreviewImport, type ImportTerms } from '../queries';

export type SheetCheck = ReturnType<typeof useSheetCheck>;

/** Uploads a sheet, and then asks the server to check it against the terms. */
export function useSheetCheck() {
  const upload = useUpload('Spreadsheet');
  const preview = usePreviewImport();

  function checkFile(terms: ImportTerms, file: LocalFile) {
    preview.reset();
    upload.mutate(file, { onSuccess: ({ id }) => preview.mutate({ body: { terms, fileId: id } }) });
  }

  /** Checks the chosen file again, if there is one. A finished upload is not repeated. */
  function repeatCheck(terms: ImportTerms) {
    if (upload.isSuccess) preview.mutate({ body: { terms, fileId: upload.data.id } });
    else if (upload.variables !== undefined) checkFile(terms, upload.variables);
  }

  return {
    upload,
    preview,
    isPending: upload.isPending || preview.isPending,
    error: upload.error ?? preview.error,
    checkFile,
    repeatCheck,
  };
}
