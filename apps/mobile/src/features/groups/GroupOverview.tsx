import { formatRupees, sumPaise } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Card, Notice, Stat, StatRow, SummaryCard } from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import { EnrolmentProgress } from './EnrolmentProgress';
import { GroupProgress } from './GroupProgress';
import type { Group } from './queries';
import { filterRoster } from './roster-filters';

export function GroupOverview({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { status, endedAt } = group;
  const needsDocuments = !group.hasPlanDocuments && (status === 'Draft' || status === 'Open');

  return (
    <>
      {status === 'Closed' && <Notice tone="success" message={t('groups.closedOn', { endedAt })} />}
      {status === 'Cancelled' && (
        <Notice
          tone="warning"
          message={t('groups.cancelledOn', { endedAt })}
          onPress={() => router.push('/operator/refunds')}
        />
      )}
      <SummaryCard>
        <AmountHeading label={t('plans.terms.chitValue')} amountPaise={group.chitValuePaise} />
        <InstalmentStats terms={group} />
        {(status === 'Open' || status === 'Full') && (
          <EnrolmentProgress
            color="accent"
            memberCount={group.memberCount}
            vacantTicketCount={filterRoster(group.roster, 'vacant').length}
          />
        )}
      </SummaryCard>
      {status === 'Running' && <CollectionCard group={group} />}
      {needsDocuments && (
        <Notice
          message={t('groups.documentsMissing')}
          onPress={() => router.push(`/operator/plans/${group.planId}`)}
        />
      )}
    </>
  );
}

function CollectionCard({ group }: { group: Group }) {
  const { t } = useTranslation();
  const takenTickets = group.roster.filter(({ isVacant }) => !isVacant);
  const outstandingPaise = sumPaise(takenTickets.map((ticket) => ticket.outstandingPaise));
  const overduePaise = sumPaise(takenTickets.map((ticket) => ticket.overduePaise));

  return (
    <Card>
      <GroupProgress group={group} />
      <StatRow>
        <Stat label={t('groups.toCollect')} value={formatRupees(outstandingPaise)} />
        <Stat
          label={t('ui.instalmentState.Overdue')}
          value={formatRupees(overduePaise)}
          color={overduePaise > 0 ? 'danger' : 'text'}
        />
      </StatRow>
    </Card>
  );
}
