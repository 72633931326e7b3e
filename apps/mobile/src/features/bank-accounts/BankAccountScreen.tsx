import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import {
  Button,
  ButtonRow,
  IntroductionCard,
  navigateBack,
  QueryBoundary,
  Screen,
  StaleDataNotice,
  useToast,
} from '../../ui';
import { BankAccountFormScreen } from './BankAccountFormScreen';
import { BankAccountStatus } from './BankAccountStatus';
import {
  useAddBankAccount,
  useOwnBankAccount,
  type BankAccount,
  type BankAccountInput,
} from './queries';
import { useBankAccountForm } from './use-bank-account-form';

export function BankAccountScreen() {
  const { t } = useTranslation();
  const query = useOwnBankAccount();
  const title = t('bankAccounts.title');

  return (
    <QueryBoundary title={title} query={query} skeleton={['summary', 'timeline']}>
      {({ bankAccount }) =>
        bankAccount === null ? (
          <FirstAccountForm />
        ) : (
          <Screen
            title={title}
            onRefresh={query.refetch}
            footer={<AccountActions bankAccount={bankAccount} />}
          >
            <StaleDataNotice query={query} />
            <BankAccountStatus bankAccount={bankAccount} />
          </Screen>
        )
      }
    </QueryBoundary>
  );
}

function AccountActions({ bankAccount }: { bankAccount: BankAccount }) {
  const { t } = useTranslation();
  const changeAction = {
    requiresConnection: true,
    onPress: () => router.push('/bank-account/change'),
  };
  const changeLabel = t('bankAccounts.form.changeTitle');

  if (bankAccount.rejectionReason !== null) return <Button label={changeLabel} {...changeAction} />;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('ui.actions.change')}
        accessibilityLabel={changeLabel}
        {...changeAction}
      />
      <Button label={t('ui.actions.done')} onPress={navigateBack} />
    </ButtonRow>
  );
}

function FirstAccountForm() {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useBankAccountForm(useCurrentUser().name);
  const addAccount = useAddBankAccount();

  function saveAccount(body: BankAccountInput) {
    addAccount.mutate(
      { body },
      { onSuccess: () => toast.showSuccess(t('bankAccounts.form.saved')) },
    );
  }

  return (
    <BankAccountFormScreen
      title={t('bankAccounts.form.addTitle')}
      form={form}
      submitLabel={t('bankAccounts.form.save')}
      busy={addAccount.isPending}
      error={addAccount.error}
      onSubmit={saveAccount}
    >
      <IntroductionCard
        icon={Landmark}
        title={t('settings.more.bankAccountHint')}
        message={t('bankAccounts.form.purpose')}
      />
    </BankAccountFormScreen>
  );
}
