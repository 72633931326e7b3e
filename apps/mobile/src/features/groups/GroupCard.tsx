import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import { StatusHeading } from '../plans/StatusHeading';
import { EnrolmentProgress } from './EnrolmentProgress';
import { GroupProgress } from './GroupProgress';
import type { GroupSummary } from './queries';
import { TicketCountChips } from './TicketCountChips';

export function GroupCard({ group }: { group: GroupSummary }) {
  const { t } = useTranslation();
  const { status, startDate, branchName } = group;
  const isEnrolling = status === 'Open' || status === 'Full';
  const isUpcoming = status === 'Draft' || isEnrolling;

  return (
    <Card onPress={() => router.push(`/operator/groups/${group.id}`)}>
      <StatusHeading
        caption={`${group.code} · ${group.planName}`}
        chitValuePaise={group.chitValuePaise}
        status={status}
      />
      {status === 'Draft' && <InstalmentStats terms={group} />}
      {isEnrolling && (
        <EnrolmentProgress
          memberCount={group.memberCount}
          vacantTicketCount={group.vacantTicketCount}
        />
      )}
      {status === 'Running' && (
        <>
          <GroupProgress group={group} />
          <TicketCountChips
            overdueCount={group.overdueTicketCount}
            vacantCount={group.vacantTicketCount}
          />
        </>
      )}
      <CardFooter
        text={t(isUpcoming ? 'explore.startsOn' : 'groups.branchName', { startDate, branchName })}
      />
    </Card>
  );
}
