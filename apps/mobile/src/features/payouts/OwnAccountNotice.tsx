import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { canReceiveTransfer, type Recipient } from './payee';

/** Tells a subscriber that her bank account is what delays her money. */
export function OwnAccountNotice({ payee }: Pick<Recipient, 'payee'>) {
  const { t } = useTranslation();
  if (canReceiveTransfer(payee)) return null;

  return (
    <Notice
      tone="warning"
      title={t('prizes.transfer.unverified')}
      message={t('errors.PAYEE_ACCOUNT_UNVERIFIED')}
      onPress={() => router.push('/bank-account')}
    />
  );
}
