import type { KycState } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, navigateBack } from '../../ui';

export function KycNextAction({ kycState, onStart }: { kycState: KycState; onStart: () => void }) {
  const { t } = useTranslation();
  const { hasBankAccount } = useCurrentUser();

  if (kycState === 'None') return <Button label={t('kyc.introduction.start')} onPress={onStart} />;
  if (kycState === 'Rejected') return <Button label={t('kyc.status.resubmit')} onPress={onStart} />;
  if (hasBankAccount) return <Button label={t('ui.actions.done')} onPress={navigateBack} />;
  return (
    <Button
      label={t('kyc.status.addBankAccount')}
      onPress={() => router.replace('/bank-account')}
    />
  );
}
