import { listRefundLines } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { AmountHeading } from '../../ui';
import { AmountLines } from '../payouts/AmountLines';
import type { UnpaidRefund } from './queries';

interface RefundAmountProps {
  label: string;
  refund: Pick<UnpaidRefund, 'cause' | 'amountPaise'>;
  removalFeePaise: number;
}

export function RefundAmount({
  label,
  refund: { cause, amountPaise },
  removalFeePaise,
}: RefundAmountProps) {
  const { t } = useTranslation();
  const feePaise = cause === 'Removal' ? removalFeePaise : 0;

  return (
    <>
      <AmountHeading
        label={`${label} · ${t(`refunds.cause.${cause}`)}`}
        amountPaise={amountPaise}
      />
      <AmountLines lines={listRefundLines(t, { amountPaise, feePaise })} />
    </>
  );
}
