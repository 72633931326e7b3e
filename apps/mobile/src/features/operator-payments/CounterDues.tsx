import { formatPhoneNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import {
  AmountHeading,
  Card,
  Chip,
  Row,
  Section,
  Stack,
  SummaryCard,
  Text,
  TicketBadge,
} from '../../ui';
import { PaymentBreakdown, PaymentRows, type CurrentDues, type InstalmentQuote } from '../payments';
import { LatestPaymentRow } from './LatestPaymentRow';

interface CounterDuesProps {
  membershipId: string;
  quote: InstalmentQuote;
  dues: CurrentDues;
}

/** Whose ticket it is, what it owes, and what she has last paid or has started to pay. */
export function CounterDues({ membershipId, quote, dues }: CounterDuesProps) {
  const { t } = useTranslation();
  const { holder, overduePaise } = quote;
  const { amountPaise, instalments } = dues;

  return (
    <Stack gap="md">
      <SummaryCard>
        <Row gap="md">
          <TicketBadge ticketNumber={quote.ticketNumber} highlighted />
          <Stack flex>
            <Text weight="semibold">{holder?.name ?? t('payments.foreman')}</Text>
            {holder !== null && (
              <Text variant="caption" color="textMuted">
                {formatPhoneNumber(holder.phone)}
              </Text>
            )}
          </Stack>
        </Row>
        <Stack>
          <AmountHeading
            label={t('operatorPayments.counter.outstanding')}
            amountPaise={amountPaise}
          />
          {overduePaise > 0 && (
            <Chip tone="danger" label={t('operatorPayments.counter.overdue', { overduePaise })} />
          )}
        </Stack>
      </SummaryCard>
      {instalments.length > 0 && (
        <Card gap="sm">
          <PaymentBreakdown
            instalments={instalments}
            amountPaise={amountPaise}
            paidEarlierPaise={instalments[0]?.paidPaise}
          />
        </Card>
      )}
      <LatestPaymentRow membershipId={membershipId} />
      {quote.unconfirmedPayments.length > 0 && (
        <Section
          title={t('operatorPayments.counter.unconfirmedTitle')}
          description={t('operatorPayments.counter.unconfirmedHint')}
        >
          <PaymentRows payments={quote.unconfirmedPayments} basePath="/operator/payments" />
        </Section>
      )}
    </Stack>
  );
}
