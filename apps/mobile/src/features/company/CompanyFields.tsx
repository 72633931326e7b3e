import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { AmountField, FieldSection, Notice, PercentField, PhoneField, TextField } from '../../ui';
import type { CompanyForm } from './use-company-form';

type FieldsProps = Pick<CompanyForm, 'control'>;

export function IdentityFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldSection title={t('company.sections.company')}>
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        hint={t('company.nameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="gstNumber"
        label={t('company.gstNumber')}
        autoCapitalize="characters"
      />
      <PercentField control={control} name="gstBasisPoints" label={t('company.gstRate')} />
    </FieldSection>
  );
}

export function PayeeFields({ control, isFirstSave }: FieldsProps & { isFirstSave: boolean }) {
  const { t } = useTranslation();
  return (
    <FieldSection title={t('company.sections.payee')}>
      {!isFirstSave && <Notice icon={ShieldCheck} message={t('company.payeeWarning')} />}
      <TextField
        control={control}
        name="payeeName"
        label={t('company.payeeName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t('bankAccounts.accountNumber')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="repeatedAccountNumber"
        label={t('bankAccounts.form.repeatedAccountNumber')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="ifsc"
        label={t('bankAccounts.ifsc')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="upiAddress"
        label={t('company.upiAddress')}
        hint={t('company.upiAddressHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="upiMerchantCode"
        label={t('company.merchantCode')}
        inputMode="numeric"
      />
    </FieldSection>
  );
}

export function LimitFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldSection title={t('company.sections.limits')}>
      <AmountField control={control} name="upiLimitPaise" label={t('company.upiLimit')} />
      <TextField
        control={control}
        name="payoutPeriodDays"
        label={t('company.payoutPeriod')}
        hint={t('company.payoutPeriodHint')}
        inputMode="numeric"
      />
    </FieldSection>
  );
}

export function SupportFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldSection title={t('company.sections.support')}>
      <TextField
        control={control}
        name="tollFreeNumber"
        label={t('company.helpline')}
        inputMode="tel"
      />
      <PhoneField control={control} name="whatsappPhone" label={t('company.whatsapp')} />
    </FieldSection>
  );
}
