import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '../../ui';
import { StatusHeading } from '../plans/StatusHeading';
import { EnrolmentProgress } from './EnrolmentProgress';
import { GroupProgress } from './GroupProgress';
import type { GroupSummary } from './queries';
import { TicketCountChips } from './TicketCountChips';

export function GroupCard({ group }: { group: GroupSummary }) {
  const { t } = useTranslation();
  const { status, branchName } = group;

  return (
    <Card gap="sm" onPress={() => router.push(`/operator/groups/${group.id}`)}>
      <StatusHeading
        caption={`${group.code} · ${group.planName}`}
        chitValuePaise={group.chitValuePaise}
        status={status}
      />
      {(status === 'Open' || status === 'Full') && (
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
      <CardFooter text={t('groups.branchName', { branchName })} />
    </Card>
  );
}
