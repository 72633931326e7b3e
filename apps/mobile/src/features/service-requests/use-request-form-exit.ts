import { useTranslation } from 'react-i18next';

import { useFormExit } from '../../ui';

/** Guards a request's form, and replaces it with the request's screen once that is created. */
export function useRequestFormExit(isDirty: boolean, basePath = '/service-requests') {
  const { t } = useTranslation();
  const { discardSheet, closeForm } = useFormExit(isDirty);

  function openRequest({ id }: { id: string }) {
    closeForm(t('serviceRequests.sent'), `${basePath}/${id}`);
  }

  return { discardSheet, openRequest };
}
