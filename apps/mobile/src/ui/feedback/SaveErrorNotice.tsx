import { useTranslation } from 'react-i18next';

import { isResponseLost, isTemporaryRefusal } from '../../api/api-error';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

/** The error of a command that stores something. It says whether that was saved, if it is known. */
export function SaveErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (isResponseLost(error)) return <Notice tone="warning" message={t('ui.outcomeUnknown')} />;
  if (isTemporaryRefusal(error)) return <Notice tone="danger" message={t('ui.notSaved')} />;
  return <ErrorNotice error={error} />;
}
