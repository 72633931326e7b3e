import { sumPaise } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Amount, DetailRow } from '../../ui';
import type { Payment } from './queries';

interface PaymentBreakdownProps {
  instalments: Payment['instalments'];
  amountPaise: number;
  paidEarlierPaise?: number;
  /** Replaces the default label where `paidEarlierPaise` may include unconfirmed payments. */
  paidEarlierLabel?: string;
  unconfirmedPaise?: number;
}

/** The rows of a card that add up to `amountPaise`. */
export function PaymentBreakdown({
  instalments,
  amountPaise,
  paidEarlierPaise = 0,
  paidEarlierLabel,
  unconfirmedPaise = 0,
}: PaymentBreakdownProps) {
  const { t } = useTranslation();
  const netPaise = sumPaise(instalments.map((instalment) => instalment.netPaise));
  const differencePaise = amountPaise - (netPaise - paidEarlierPaise - unconfirmedPaise);

  return (
    <>
      <InstalmentRows instalments={instalments} />
      <AdjustmentRow
        label={paidEarlierLabel ?? t('payments.breakdown.paidEarlier')}
        amountPaise={-paidEarlierPaise}
      />
      <AdjustmentRow label={t('payments.breakdown.unconfirmed')} amountPaise={-unconfirmedPaise} />
      <AdjustmentRow
        label={t(differencePaise < 0 ? 'payments.breakdown.remainder' : 'payments.months.none')}
        amountPaise={differencePaise}
      />
    </>
  );
}

function InstalmentRows({ instalments }: Pick<PaymentBreakdownProps, 'instalments'>) {
  const { t } = useTranslation();
  const [instalment] = instalments;

  if (instalment !== undefined && instalments.length === 1) {
    return (
      <>
        <DetailRow
          label={t('payments.breakdown.instalment')}
          value={<Amount amountPaise={instalment.grossPaise} />}
        />
        <AdjustmentRow
          label={t('payments.breakdown.dividend', { monthNumber: instalment.monthNumber - 1 })}
          amountPaise={-instalment.dividendPaise}
          color="earnings"
        />
      </>
    );
  }
  return instalments.map(({ monthNumber, grossPaise, dividendPaise, netPaise }) => (
    <DetailRow
      key={monthNumber}
      label={t('payments.months.single', { monthNumber })}
      hint={
        dividendPaise > 0
          ? t('payments.breakdown.afterDividend', { grossPaise, dividendPaise })
          : undefined
      }
      value={<Amount amountPaise={netPaise} />}
    />
  ));
}

function AdjustmentRow({
  label,
  amountPaise,
  color,
}: {
  label: string;
  amountPaise: number;
  color?: 'earnings';
}) {
  if (amountPaise === 0) return null;
  return <DetailRow label={label} value={<Amount amountPaise={amountPaise} color={color} />} />;
}
