import { router, useLocalSearchParams } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, ListRow, Notice, QueryScreen, RowGroup } from '../../ui';
import { useJoinBlockers } from '../explore/use-join-blockers';
import { isAwaitingRecipient } from './describe-request';
import { FormerTicketPayments } from './FormerTicketPayments';
import { useRequest, type ServiceRequest } from './queries';
import { RequestActions } from './RequestActions';
import { RequestCard } from './RequestCard';
import { RequestProgress } from './RequestProgress';

export function RequestScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const user = useCurrentUser();
  const query = useRequest(requestId);
  const { data } = query;
  const isRecipient = data !== undefined && data.userId !== user.id;
  const hasTransferredTicket = !isRecipient && data?.type === 'Transfer' && data.state === 'Done';

  function renderFooter(request: ServiceRequest) {
    if (request.closedAt === null && !request.isStartedByOperator) {
      return <RequestActions request={request} isRecipient={isRecipient} />;
    }
    if (!isRecipient || request.state !== 'Done') return null;
    return (
      <Button
        label={t('serviceRequests.ticket.open')}
        onPress={() => router.push(`/chits/${request.membershipId}`)}
      />
    );
  }

  return (
    <QueryScreen
      title={data ? t(`ui.serviceRequestType.${data.type}`) : t('serviceRequests.title')}
      subtitle={isRecipient ? t('serviceRequests.offerFrom', data) : undefined}
      query={query}
      skeleton={['summary', 'timeline', 'notice']}
      footer={renderFooter}
    >
      {(request) => (
        <>
          <RequestCard request={request} />
          {isAwaitingRecipient(request) && <OfferNotice isRecipient={isRecipient} />}
          <RequestProgress request={request} isRecipient={isRecipient} />
          {request.closedAt === null && (
            <Notice message={t(`serviceRequests.effects.${request.type}`)} />
          )}
          {hasTransferredTicket && request.membershipId !== null && (
            <FormerTicketPayments membershipId={request.membershipId} />
          )}
          <RowGroup>
            <ListRow
              icon={Headset}
              title={t('settings.more.support')}
              subtitle={t('settings.more.supportHint')}
              onPress={() => router.push('/support')}
            />
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}

/** Tells each party what the offer still needs from her. */
function OfferNotice({ isRecipient }: { isRecipient: boolean }) {
  const { t } = useTranslation();
  const [blocker] = useJoinBlockers();

  if (isRecipient) return blocker && <Notice {...blocker} />;
  return <Notice tone="warning" message={t('serviceRequests.transfer.tellRecipient')} />;
}
