import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isRejection, useErrorMessage } from '../../../api';
import { ErrorNotice, ListRow, Notice, ProgressBar, RowGroup } from '../../../ui';
import type { SheetCheck } from './use-sheet-check';

interface CheckStatusProps {
  sheetCheck: SheetCheck;
  onRetry: () => void;
  onEditTerms: () => void;
}

/** The chosen file, with the progress or the failure of its check. */
export function CheckStatus({ sheetCheck, onRetry, onEditTerms }: CheckStatusProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { upload, preview, isPending, error } = sheetCheck;
  if (upload.isIdle) return null;

  const progressText = upload.isPending
    ? t('documents.upload.progress', { percent: Math.round(upload.progress * 100) })
    : t('groupImports.sheet.checking');
  const isPreviewClosed = upload.isSuccess && preview.isIdle;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={upload.variables.name}
          subtitle={isPending ? progressText : undefined}
          onPress={isPreviewClosed ? onRetry : undefined}
        >
          {upload.isPending && (
            <ProgressBar fraction={upload.progress} accessibilityLabel={progressText} />
          )}
        </ListRow>
      </RowGroup>
      {hasErrorCode(error, 'GROUP_CODE_TAKEN', 'GROUP_IMPORT_REGISTRATION_TAKEN') ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('groupImports.terms.edit'), onPress: onEditTerms }}
        />
      ) : (
        <ErrorNotice error={error} onRetry={isRejection(error) ? undefined : onRetry} />
      )}
    </>
  );
}
