import { useTranslation } from 'react-i18next';

import { ApiError } from './api-error';

/** Returns a function that converts any error to a message in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();

  return (error) => {
    // A newer server can send a code that this release has no message for.
    const hasMessage = error instanceof ApiError && i18n.exists(`errors.${error.code}`);
    return hasMessage
      ? t(`errors.${error.code}`, { replace: error.details })
      : t('auth.unexpectedError');
  };
}
