import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useToast } from '../../ui';

/** Guards a request's form, and replaces it with the request's screen once that is created. */
export function useRequestFormExit(isDirty: boolean, basePath = '/service-requests') {
  const { t } = useTranslation();
  const toast = useToast();
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  function openRequest({ id }: { id: string }) {
    toast.showSuccess(t('serviceRequests.sent'));
    allowLeaving();
    router.replace(`${basePath}/${id}`);
  }

  return { discardSheet, openRequest };
}
