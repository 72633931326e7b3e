import { formatRupeesWithPaise } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, Section, Text } from '../../ui';
import type { GroupAccount } from './queries';

interface AmountRowProps {
  label: string;
  amountPaise: number;
  total?: boolean;
}

/** Every row shows paise, so that the decimal points of a column align. */
function AmountRow({ label, amountPaise, total }: AmountRowProps) {
  const sign = amountPaise < 0 ? '−\u00A0' : '';
  const value = sign + formatRupeesWithPaise(Math.abs(amountPaise));
  return <DetailRow label={label} total={total} value={value} />;
}

export function CashMovements({ account }: { account: GroupAccount }) {
  const { t } = useTranslation();
  const { setOffPaise } = account;

  return (
    <Section title={t('records.account.movements')}>
      <Card gap="sm">
        <AmountRow label={t('records.account.collections')} amountPaise={account.collectedPaise} />
        <AmountRow label={t('records.account.prizesPaid')} amountPaise={-account.prizesPaidPaise} />
        <AmountRow
          label={t('records.account.refundsPaid')}
          amountPaise={-account.refundsPaidPaise}
        />
        <Divider dashed />
        <AmountRow
          total
          label={t('records.account.cashHeld')}
          amountPaise={account.cashHeldPaise}
        />
        {setOffPaise > 0 && (
          <Text variant="caption" color="textMuted">
            {t('records.account.setOff', { setOffPaise })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function CashClaims({ account }: { account: GroupAccount }) {
  const { t } = useTranslation();
  const { membershipBalancePaise, unappliedPaise, unpaidPrizesPaise } = account;

  return (
    <Section title={t('records.account.claims')}>
      <Card gap="sm">
        <AmountRow label={t('records.account.subscribers')} amountPaise={membershipBalancePaise} />
        {unappliedPaise !== 0 && (
          <AmountRow label={t('records.account.unapplied')} amountPaise={unappliedPaise} />
        )}
        <AmountRow label={t('records.account.commission')} amountPaise={account.commissionPaise} />
        <AmountRow label={t('records.columns.gst')} amountPaise={account.gstPaise} />
        <AmountRow label={t('records.account.rounding')} amountPaise={account.roundingPaise} />
        <Divider dashed />
        <AmountRow
          total
          label={t('records.account.total')}
          amountPaise={account.totalClaimsPaise}
        />
        {unpaidPrizesPaise > 0 && (
          <Text variant="caption" color="textMuted">
            {t('records.account.unpaidPrizes', { unpaidPrizesPaise })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
