import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui';
import { getBankAccountState } from './bank-account-state';
import type { BankAccount } from './queries';

const TONES = { Waiting: 'info', Verified: 'success', Rejected: 'danger' } as const;

export function BankAccountStateChip({ bankAccount }: { bankAccount: BankAccount }) {
  const { t } = useTranslation();
  const state = getBankAccountState(bankAccount);
  return <Chip label={t(`bankAccounts.states.${state}`)} tone={TONES[state]} />;
}
