import { isPayeeChanged } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, EditorScreen, QueryBoundary, useFormExit } from '../../ui';
import { FreshCodeSheet } from '../auth';
import { IdentityFields, LimitFields, PayeeFields, SupportFields } from './CompanyFields';
import { useCompanySettings, useSaveCompanySettings, type CompanySettings } from './queries';
import { useCompanyForm } from './use-company-form';

export function CompanyScreen() {
  const { t } = useTranslation();
  const query = useCompanySettings();

  return (
    <QueryBoundary
      query={query}
      title={t('company.title')}
      skeleton={['heading', 'fieldCard', 'heading', 'fieldCard']}
    >
      {({ settings }) => <CompanyEditor settings={settings} />}
    </QueryBoundary>
  );
}

function CompanyEditor({ settings }: { settings: CompanySettings | null }) {
  const { t } = useTranslation();
  const saveWithoutCode = useSaveCompanySettings();
  // A command of its own, because the code sheet shows its errors.
  const saveWithCode = useSaveCompanySettings();
  const { control, handleSubmit, formState } = useCompanyForm(settings);
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);
  const [unconfirmedSettings, setUnconfirmedSettings] = useState<CompanySettings | null>(null);

  const saveSettings = handleSubmit((body) => {
    if (settings !== null && isPayeeChanged(settings, body)) setUnconfirmedSettings(body);
    else saveWithoutCode.mutate({ body }, { onSuccess: () => closeForm(t('company.saved')) });
  });

  async function confirmSettings(newSettings: CompanySettings, code: string) {
    await saveWithCode.mutateAsync({ body: { ...newSettings, code } });
    setUnconfirmedSettings(null);
    closeForm(t('company.saved'));
  }

  return (
    <EditorScreen title={t('company.title')} command={saveWithoutCode} onSave={saveSettings}>
      <IdentityFields control={control} />
      <PayeeFields control={control} isFirstSave={settings === null} />
      <LimitFields control={control} />
      <SupportFields control={control} />
      {unconfirmedSettings !== null && (
        <FreshCodeSheet
          title={t('company.confirmTitle')}
          confirmLabel={t('ui.actions.confirm')}
          redeemCode={(code) => confirmSettings(unconfirmedSettings, code)}
          onClose={() => setUnconfirmedSettings(null)}
        >
          <PayeeSummary settings={unconfirmedSettings} />
        </FreshCodeSheet>
      )}
      {discardSheet}
    </EditorScreen>
  );
}

function PayeeSummary({ settings }: { settings: CompanySettings }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <DetailRow label={t('records.columns.name')} value={settings.payeeName} />
      <DetailRow label={t('bankAccounts.accountNumber')} value={settings.accountNumber} />
      <DetailRow label={t('bankAccounts.ifsc')} value={settings.ifsc} />
      <DetailRow label={t('company.upiAddress')} value={settings.upiAddress} />
    </Card>
  );
}
