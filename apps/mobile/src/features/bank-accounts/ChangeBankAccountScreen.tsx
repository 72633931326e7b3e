import { formatMaskedAccount } from '@chit/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ListRow, Notice, RowGroup, Text } from '../../ui';
import { FreshCodeSheet } from '../auth';
import { BankAccountFormScreen } from './BankAccountFormScreen';
import { useChangeBankAccount, useOwnBankAccount, type BankAccountInput } from './queries';
import { useBankAccountForm } from './use-bank-account-form';

function describeAccount({ ifsc, accountNumber }: BankAccountInput): string {
  return formatMaskedAccount({ ifsc, accountNumberLastFour: accountNumber.slice(-4) });
}

export function ChangeBankAccountScreen() {
  const { t } = useTranslation();
  const form = useBankAccountForm(useCurrentUser().name);
  const currentAccount = useOwnBankAccount().data?.bankAccount;
  const changeAccount = useChangeBankAccount();
  const [newAccount, setNewAccount] = useState<BankAccountInput | null>(null);

  async function saveAccount(input: BankAccountInput, code: string) {
    await changeAccount.mutateAsync({ body: { ...input, code } });
    setNewAccount(null);
    form.closeForm(t('bankAccounts.form.saved'));
  }

  return (
    <BankAccountFormScreen
      title={t('bankAccounts.form.changeTitle')}
      form={form}
      submitLabel={t('ui.actions.continue')}
      onSubmit={setNewAccount}
    >
      {currentAccount && (
        <RowGroup>
          <ListRow
            icon={Landmark}
            title={formatMaskedAccount(currentAccount)}
            subtitle={t('bankAccounts.form.currentAccount')}
          />
        </RowGroup>
      )}
      <Notice tone="warning" message={t('bankAccounts.form.changeWarning')} />
      {newAccount !== null && (
        <FreshCodeSheet
          title={t('bankAccounts.form.confirmTitle')}
          confirmLabel={t('ui.actions.confirm')}
          redeemCode={(code) => saveAccount(newAccount, code)}
          onClose={() => setNewAccount(null)}
        >
          <Text>
            {t('bankAccounts.form.confirmMessage', { account: describeAccount(newAccount) })}
          </Text>
        </FreshCodeSheet>
      )}
    </BankAccountFormScreen>
  );
}
