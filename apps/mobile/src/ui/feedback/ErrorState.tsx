import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api/use-error-message';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration="error"
      title={t('ui.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('ui.actions.retry'), icon: RotateCcw, onPress: onRetry }}
    />
  );
}
