import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api/use-error-message';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** A query's or a mutation's error. Nothing is rendered while it is null or undefined. */
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorNotice({ error, title, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error === null || error === undefined) return null;

  const action = onRetry && { label: t('ui.actions.retry'), onPress: onRetry };
  return <Notice tone="danger" title={title} message={getErrorMessage(error)} action={action} />;
}
