import { formatRupees } from '@chit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ListRow, QueryScreen, RowGroup, Section, Stat, useToast } from '../../../ui';
import { SubscriberLinkRow } from '../../subscribers/SubscriberLinkRow';
import { describeTicket } from '../describe-request';
import { RequestCard } from '../RequestCard';
import { RequestProgress } from '../RequestProgress';
import { useOperatorRequest, useStartReview, type OperatorRequest } from './queries';
import { RequestDecision } from './RequestDecision';

export function RequestReviewScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useOperatorRequest(requestId);
  const type = query.data?.type;

  return (
    <QueryScreen
      title={type ? t(`ui.serviceRequestType.${type}`) : t('serviceRequests.title')}
      query={query}
      skeleton={['summary', 'notice', 'timeline']}
      footer={(request) => request.closedAt === null && <RequestDecision request={request} />}
    >
      {(request) => (
        <>
          <RequestCard request={request} />
          <Parties request={request} />
          <SecuredTicket ticket={request.securedTicket} />
          <RequestProgress request={request} />
          {request.state === 'Open' && !request.isOwn && (
            <StartReviewButton requestId={requestId} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function Parties({ request }: { request: OperatorRequest }) {
  const { t } = useTranslation();
  const { userId, userName, userPhone, recipientId, recipientName, targetPhone } = request;

  return (
    <RowGroup>
      <SubscriberLinkRow user={{ id: userId, name: userName, phone: userPhone }} />
      {recipientId !== null && recipientName !== null && targetPhone !== null && (
        <SubscriberLinkRow user={{ id: recipientId, name: recipientName, phone: targetPhone }}>
          <Chip tone="info" label={t('serviceRequests.fields.recipient')} />
        </SubscriberLinkRow>
      )}
    </RowGroup>
  );
}

function SecuredTicket({ ticket }: { ticket: OperatorRequest['securedTicket'] }) {
  const { t } = useTranslation();
  if (ticket === null) return null;

  return (
    <Section title={t('serviceRequests.operator.securedTicket')}>
      <RowGroup>
        <ListRow
          title={describeTicket(t, ticket)}
          onPress={() => router.push(`/operator/memberships/${ticket.membershipId}`)}
        >
          <Stat
            label={t('serviceRequests.ticket.remaining')}
            value={formatRupees(ticket.remainingPaise)}
          />
        </ListRow>
      </RowGroup>
    </Section>
  );
}

function StartReviewButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const startReview = useStartReview();

  return (
    <Button
      variant="secondary"
      icon={Eye}
      label={t('serviceRequests.operator.startReview')}
      requiresConnection
      hidesReason
      busy={startReview.isPending}
      onPress={() => startReview.mutate({ path: { requestId } }, { onError: toast.showError })}
    />
  );
}
