import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { Button, CopyRow, ErrorNotice, Stack, Text } from '../../../ui';
import { useRevealAccountNumber, type BankAccount } from '../queries';

interface BankAccountDetailsProps {
  bankAccount: Pick<BankAccount, 'id' | 'holderName' | 'ifsc' | 'accountNumberLastFour'>;
}

/** An account as an operator sees it, to check it or to copy it into a bank transfer. */
export function BankAccountDetails({ bankAccount }: BankAccountDetailsProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <CopyRow label={t('bankAccounts.holderName')} value={bankAccount.holderName} />
      <CopyRow label={t('bankAccounts.ifsc')} value={bankAccount.ifsc} />
      {/* The key discards a revealed number when the account is replaced. */}
      <AccountNumber key={bankAccount.id} bankAccount={bankAccount} />
    </Stack>
  );
}

function AccountNumber({ bankAccount }: BankAccountDetailsProps) {
  const { t } = useTranslation();
  const reveal = useRevealAccountNumber();
  const label = t('bankAccounts.accountNumber');

  if (reveal.isSuccess) return <CopyRow label={label} value={reveal.data.accountNumber} />;
  return (
    <>
      <Stack>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="button">{`•••• ${bankAccount.accountNumberLastFour}`}</Text>
      </Stack>
      <ErrorNotice error={reveal.error} />
      <Button
        variant="secondary"
        compact
        icon={Eye}
        label={t('bankAccounts.review.reveal')}
        requiresConnection
        hidesReason
        busy={reveal.isPending}
        onPress={() => reveal.mutate({ path: { bankAccountId: bankAccount.id } })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('bankAccounts.review.revealHint')}
      </Text>
    </>
  );
}
