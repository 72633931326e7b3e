import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice, QueryBoundary } from '../../../ui';
import { useSubscriber, type Subscriber } from '../../subscribers/queries';
import { BankAccountFormScreen } from '../BankAccountFormScreen';
import { useEnterBankAccount, type BankAccountInput } from '../queries';
import { useBankAccountForm } from '../use-bank-account-form';

/** An operator enters the account of a subscriber who cannot sign in. */
export function EnterBankAccountScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useSubscriber(userId);

  return (
    <QueryBoundary
      title={t('bankAccounts.title')}
      query={query}
      skeleton={['field', 'field', 'field', 'field']}
    >
      {(subscriber) => <EntryForm subscriber={subscriber} />}
    </QueryBoundary>
  );
}

function EntryForm({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const form = useBankAccountForm(subscriber.name);
  const enterAccount = useEnterBankAccount();

  function saveAccount(body: BankAccountInput) {
    enterAccount.mutate(
      { path: { userId: subscriber.id }, body },
      { onSuccess: () => form.closeForm(t('bankAccounts.form.saved')) },
    );
  }

  return (
    <BankAccountFormScreen
      title={t(
        subscriber.bankAccount === null
          ? 'bankAccounts.form.addTitle'
          : 'bankAccounts.form.changeTitle',
      )}
      form={form}
      submitLabel={t('bankAccounts.form.save')}
      busy={enterAccount.isPending}
      error={enterAccount.error}
      onSubmit={saveAccount}
    >
      <Notice message={t('bankAccounts.form.operatorPurpose', { name: subscriber.name })} />
    </BankAccountFormScreen>
  );
}
