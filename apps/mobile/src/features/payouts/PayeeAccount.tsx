import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CopyRow, Notice, Section } from '../../ui';
import { BankAccountStateChip } from '../bank-accounts/BankAccountStateChip';
import { BankAccountDetails } from '../bank-accounts/operator/BankAccountDetails';
import type { Recipient } from './payee';

/** Where the operator sends the money. An unverified account is withheld, so that none is sent to it. */
export function PayeeAccount({ recipient: { payee, userId } }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { bankAccount, companyAccount } = payee;

  if (payee.isDeleted) return <Notice message={t('refunds.deletedPayee')} />;
  if (companyAccount !== null) {
    return (
      <Section title={t('prizes.transfer.companyAccount')}>
        <Card gap="sm">
          <CopyRow label={t('bankAccounts.holderName')} value={companyAccount.payeeName} />
          <CopyRow label={t('bankAccounts.ifsc')} value={companyAccount.ifsc} />
          <CopyRow label={t('bankAccounts.accountNumber')} value={companyAccount.accountNumber} />
        </Card>
      </Section>
    );
  }
  if (!bankAccount?.verifiedAt) {
    return (
      <Notice
        tone="warning"
        title={t('prizes.transfer.unverified')}
        message={t('errors.PAYEE_ACCOUNT_UNVERIFIED')}
        onPress={() => router.push(`/operator/bank-accounts/${userId}`)}
      />
    );
  }
  return (
    <Section
      title={t('prizes.transfer.account')}
      trailing={<BankAccountStateChip bankAccount={bankAccount} />}
    >
      <Card>
        <BankAccountDetails bankAccount={bankAccount} />
      </Card>
    </Section>
  );
}
