import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SaveErrorNotice, Screen, TextField } from '../../ui';
import type { BankAccountInput } from './queries';
import type { BankAccountForm } from './use-bank-account-form';

interface BankAccountFormScreenProps {
  title: string;
  form: BankAccountForm;
  submitLabel: string;
  busy?: boolean;
  error?: unknown;
  onSubmit: (input: BankAccountInput) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function BankAccountFormScreen({
  title,
  form,
  submitLabel,
  busy,
  error,
  onSubmit,
  children,
}: BankAccountFormScreenProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, discardSheet } = form;
  const submitForm = handleSubmit(({ holderName, accountNumber, ifsc }) =>
    onSubmit({ holderName, accountNumber, ifsc }),
  );

  return (
    <Screen
      title={title}
      gap="lg"
      footer={
        <>
          <SaveErrorNotice error={error} />
          <Button label={submitLabel} requiresConnection busy={busy} onPress={submitForm} />
        </>
      }
    >
      {children}
      <TextField
        control={control}
        name="holderName"
        label={t('bankAccounts.holderName')}
        hint={t('bankAccounts.form.holderNameHint')}
        autoCapitalize="words"
        onNext={() => setFocus('accountNumber')}
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t('bankAccounts.accountNumber')}
        inputMode="numeric"
        autoComplete="off"
        onNext={() => setFocus('repeatedAccountNumber')}
      />
      <TextField
        control={control}
        name="repeatedAccountNumber"
        label={t('bankAccounts.form.repeatedAccountNumber')}
        inputMode="numeric"
        autoComplete="off"
        onNext={() => setFocus('ifsc')}
      />
      <TextField
        control={control}
        name="ifsc"
        label={t('bankAccounts.ifsc')}
        hint={t('bankAccounts.form.ifscHint')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      {discardSheet}
    </Screen>
  );
}
