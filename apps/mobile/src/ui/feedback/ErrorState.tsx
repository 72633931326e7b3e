import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/api-error';
import { useErrorMessage } from '../../api/use-error-message';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // The message of SERVICE_UNAVAILABLE names no cause, and advises against the Retry under it.
  const message = hasErrorCode(error, 'SERVICE_UNAVAILABLE')
    ? t('errors.INTERNAL_ERROR')
    : getErrorMessage(error);

  return (
    <EmptyState
      illustration="error"
      title={t('ui.loadFailed')}
      message={message}
      action={{ label: t('ui.actions.retry'), icon: RotateCcw, onPress: onRetry }}
    />
  );
}
