import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ListRow } from '../../ui';

export function BankAccountRow() {
  const { t } = useTranslation();
  const { hasBankAccount } = useCurrentUser();

  return (
    <ListRow
      icon={Landmark}
      title={t('bankAccounts.title')}
      subtitle={t(hasBankAccount ? 'settings.more.bankAccountHint' : 'kyc.status.addBankAccount')}
      subtitleColor={hasBankAccount ? 'textMuted' : 'warning'}
      onPress={() => router.push('/bank-account')}
    />
  );
}
