import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Stack, Stat, StatRow, SummaryCard, Text } from '../../ui';
import { describeSubject } from './describe-request';
import type { ServiceRequest } from './queries';
import { RequestStateChip } from './RequestStateChip';

/** Heads a request's screen with its ticket or its new number. */
export function RequestCard({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const { ticket } = request;

  return (
    <SummaryCard>
      <RequestStateChip request={request} />
      <Stack>
        {request.type === 'NumberChange' && (
          <Text variant="caption" color="textMuted">
            {t('serviceRequests.fields.newPhone')}
          </Text>
        )}
        <Text variant="heading">{describeSubject(t, request)}</Text>
      </Stack>
      {ticket && (
        <>
          <AmountHeading label={t('plans.terms.chitValue')} amountPaise={ticket.chitValuePaise} />
          <StatRow>
            <Stat label={t('serviceRequests.ticket.paid')} value={formatRupees(ticket.paidPaise)} />
            <Stat
              label={t('serviceRequests.ticket.remaining')}
              value={formatRupees(ticket.remainingPaise)}
            />
          </StatRow>
        </>
      )}
    </SummaryCard>
  );
}
