import { formatMaskedAccount } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ReviewActions } from '../../queues/ReviewActions';
import type { Subscriber } from '../../subscribers/queries';
import { useRejectBankAccount, useVerifyBankAccount, type BankAccount } from '../queries';

const REASON_KEYS = ['otherHolder', 'wrongNumber', 'closed'] as const;

interface BankAccountReviewActionsProps {
  subscriber: Subscriber;
  bankAccount: BankAccount;
}

export function BankAccountReviewActions({
  subscriber,
  bankAccount,
}: BankAccountReviewActionsProps) {
  const { t } = useTranslation();
  const verifyAccount = useVerifyBankAccount();
  const rejectAccount = useRejectBankAccount();
  const { name } = subscriber;
  const path = { bankAccountId: bankAccount.id };

  return (
    <ReviewActions
      owner={subscriber}
      approval={{
        label: t('bankAccounts.review.verify'),
        title: t('bankAccounts.review.verifyTitle'),
        message: t('bankAccounts.review.verifyMessage', {
          name,
          account: formatMaskedAccount(bankAccount),
        }),
        successMessage: t('bankAccounts.review.verified'),
        sendDecision: () => verifyAccount.mutateAsync({ path }),
      }}
      rejection={{
        title: t('bankAccounts.review.rejectTitle'),
        message: t('bankAccounts.review.rejectMessage', { name }),
        reasonKeys: REASON_KEYS.map((key) => `bankAccounts.review.reasons.${key}` as const),
        successMessage: t('bankAccounts.review.rejected'),
        sendDecision: (reason) => rejectAccount.mutateAsync({ path, body: { reason } }),
      }}
    />
  );
}
