import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Amount, Stack, Stat, StatRow, SummaryCard, Text } from '../../ui';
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
        <Text variant={ticket ? 'body' : 'heading'}>{describeSubject(t, request)}</Text>
        {ticket && <Amount variant="display" amountPaise={ticket.chitValuePaise} />}
      </Stack>
      {ticket && (
        <StatRow>
          <Stat label={t('serviceRequests.ticket.paid')} value={formatRupees(ticket.paidPaise)} />
          <Stat
            label={t('serviceRequests.ticket.remaining')}
            value={formatRupees(ticket.remainingPaise)}
          />
        </StatRow>
      )}
    </SummaryCard>
  );
}
