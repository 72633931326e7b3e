import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FilterTabs, ListScreen } from '../../ui';
import { AuctionCard } from './AuctionCard';
import { listUnscheduledMonths } from './calendar';
import { MonthRow } from './MonthRow';
import { useGroupSchedule, type GroupSchedule } from './queries';

const TABS = ['upcoming', 'settled'] as const;
type Tab = (typeof TABS)[number];

function listMonthNumbers({ group, pastResults }: GroupSchedule, tab: Tab): number[] {
  if (tab === 'settled') return pastResults.map(({ monthNumber }) => monthNumber);
  const length = group.status === 'Running' ? group.memberCount - group.settledMonthCount : 0;
  return Array.from({ length }, (_, index) => group.settledMonthCount + index + 1);
}

function ScheduleButton({ schedule }: { schedule: GroupSchedule }) {
  const { t } = useTranslation();
  const suspendedAuction = schedule.auctions.find(
    ({ suspensionCause }) => suspensionCause !== null,
  );

  return (
    <Button
      icon={CalendarPlus}
      label={t('operatorAuctions.scheduler.title')}
      disabledReason={
        suspendedAuction &&
        t('operatorAuctions.calendar.rescheduleFirst', {
          monthNumber: suspendedAuction.monthNumber,
        })
      }
      onPress={() => router.push(`/operator/groups/${schedule.group.id}/new-auctions`)}
    />
  );
}

export function GroupScheduleScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const [tab, setTab] = useState<Tab>('upcoming');
  const { data: schedule, dataUpdatedAt, error, refetch } = useGroupSchedule(groupId);
  const nextAuction = schedule?.auctions[0];
  const canSchedule =
    schedule?.group.status === 'Running' && listUnscheduledMonths(schedule).length > 0;

  const header = (
    <>
      {nextAuction && <AuctionCard auction={nextAuction} />}
      <FilterTabs
        options={TABS.map((value) => ({
          value,
          label: t(`operatorAuctions.calendar.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <ListScreen
      title={t('groups.schedule.title')}
      subtitle={schedule && `${schedule.group.code} · ${schedule.group.planName}`}
      header={header}
      layout="joined"
      query={{ data: schedule && listMonthNumbers(schedule, tab), dataUpdatedAt, error, refetch }}
      getItemKey={String}
      renderItem={(monthNumber) =>
        schedule && <MonthRow schedule={schedule} monthNumber={monthNumber} />
      }
      empty={{
        illustration: 'auction',
        title: t(`operatorAuctions.calendar.empty.${tab}.title`),
        message: t(`operatorAuctions.calendar.empty.${tab}.message`),
      }}
      footer={canSchedule && <ScheduleButton schedule={schedule} />}
    />
  );
}
