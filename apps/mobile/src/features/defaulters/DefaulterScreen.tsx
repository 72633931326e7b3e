import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, ButtonRow, EmptyState, navigateBack, QueryScreen } from '../../ui';
import { SelfApprovalNotice } from '../queues/SelfApprovalNotice';
import { ArrearsDetails } from './ArrearsDetails';
import { NoticeSheet } from './NoticeSheet';
import { useDefaulter, type Defaulter } from './queries';
import { RemovalSheet } from './RemovalSheet';

export function DefaulterScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const operator = useCurrentUser();
  const query = useDefaulter(membershipId);
  const [openSheet, setOpenSheet] = useState<'notice' | 'removal' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function renderFooter({ stage, userId, pendingPaymentId }: Defaulter) {
    if (stage === 'Removed' || stage === 'NotOverdue') return null;
    if (userId === operator.id) return <SelfApprovalNotice />;
    const hasRemovalStep = stage === 'NoticeNeeded' || stage === 'Removable';
    return (
      <ButtonRow>
        <Button
          variant={hasRemovalStep ? 'secondary' : 'primary'}
          label={t('operatorPayments.counter.title')}
          onPress={() => router.push(`/operator/record-payment?membershipId=${membershipId}`)}
        />
        {stage === 'NoticeNeeded' && (
          <Button
            label={t('defaulters.notice.send')}
            requiresConnection
            onPress={() => setOpenSheet('notice')}
          />
        )}
        {stage === 'Removable' && (
          <Button
            variant="danger"
            label={t('ui.actions.remove')}
            disabledReason={
              pendingPaymentId === null ? null : t('errors.TICKET_HAS_PENDING_PAYMENT')
            }
            requiresConnection
            onPress={() => setOpenSheet('removal')}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <QueryScreen
      title={t('defaulters.arrears')}
      subtitle={query.data && t('chits.groupTicket', query.data)}
      query={query}
      skeleton={['summary', 'row', 'notice', 'timeline']}
      footer={renderFooter}
    >
      {(defaulter) => (
        <>
          <DefaulterStatus defaulter={defaulter} />
          {openSheet === 'notice' && <NoticeSheet defaulter={defaulter} onClose={closeSheet} />}
          {openSheet === 'removal' && <RemovalSheet defaulter={defaulter} onClose={closeSheet} />}
        </>
      )}
    </QueryScreen>
  );
}

function DefaulterStatus({ defaulter }: { defaulter: Defaulter }) {
  const { t } = useTranslation();
  const { stage, membershipId, removedAt } = defaulter;

  if (stage === 'NotOverdue') {
    return (
      <EmptyState
        illustration="success"
        title={t('defaulters.stage.NotOverdue')}
        action={{ label: t('ui.actions.done'), onPress: navigateBack }}
      />
    );
  }
  if (stage === 'Removed') {
    return (
      <EmptyState
        illustration="coinCircle"
        title={t('defaulters.stage.Removed')}
        message={t('defaulters.removal.vacated', { removedAt })}
        action={{
          label: t('defaulters.removal.viewRefund'),
          onPress: () => router.push(`/operator/refunds/${membershipId}`),
        }}
        secondaryAction={{
          label: t('explore.vacancies.title'),
          onPress: () => router.push('/vacant-tickets'),
        }}
      />
    );
  }
  return <ArrearsDetails defaulter={defaulter} />;
}
