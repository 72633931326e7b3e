import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, QueryScreen, Section, Stat, SummaryCard } from '../../ui';
import { GroupTerms } from '../groups/GroupTerms';
import { InstalmentStats } from '../plans/InstalmentStats';
import { EstimateCard } from './EstimateCard';
import { HowItWorks } from './HowItWorks';
import { OfferHeading } from './OfferHeading';
import { PlanDocuments } from './PlanDocuments';
import { useOffer } from './queries';
import { useJoinAction } from './use-join-action';
import { useJoinBlockers } from './use-join-blockers';
import { VacancyDetails } from './VacancyDetails';

export function PlanDetailScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useOffer(groupId);

  return (
    <QueryScreen
      query={query}
      title={query.data?.planName ?? t('plans.plan')}
      subtitle={query.data && `${query.data.code} · ${query.data.branchCity}`}
      skeleton={['summary', 'card', 'details']}
      footer={(offer) =>
        offer.availableTicketCount > 0 ? <JoinFooter groupId={groupId} /> : <NoTicketFooter />
      }
    >
      {(offer) => (
        <>
          <SummaryCard>
            <OfferHeading
              caption={t('plans.terms.chitValue')}
              offer={offer}
              amountVariant="display"
            />
            <InstalmentStats terms={offer}>
              <Stat label={t('plans.terms.members')} value={offer.memberCount} />
            </InstalmentStats>
          </SummaryCard>
          {offer.status === 'Running' && offer.availableTicketCount > 0 && (
            <Card>
              <VacancyDetails vacancy={offer} />
            </Card>
          )}
          <EstimateCard estimate={offer.estimate} monthCount={offer.memberCount} />
          <Section title={t('groups.terms.title')}>
            <GroupTerms group={offer} />
          </Section>
          <PlanDocuments title={t('explore.documents.title')} plan={offer} />
          <HowItWorks terms={offer} />
        </>
      )}
    </QueryScreen>
  );
}

function JoinFooter({ groupId }: { groupId: string }) {
  const [blocker] = useJoinBlockers();
  const joinAction = useJoinAction(groupId);

  return (
    <>
      {blocker && <Notice {...blocker} />}
      <Button {...joinAction} />
    </>
  );
}

function NoTicketFooter() {
  const { t } = useTranslation();

  return (
    <>
      <Notice message={t('errors.JOIN_NO_TICKET_LEFT')} />
      <Button label={t('payments.join.explore')} onPress={() => router.dismissTo('/explore')} />
    </>
  );
}
