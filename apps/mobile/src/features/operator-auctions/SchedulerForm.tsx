import {
  buildAuctionCalendar,
  calculateDueDate,
  DEFAULT_AUCTION_DURATION_SECONDS,
  MAXIMUM_AUCTION_DELAY_DAYS,
  type AuctionStart,
} from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import {
  buildChoiceRule,
  Button,
  ChoiceField,
  ConfirmSheet,
  DATE_RULE,
  DateField,
  FieldCard,
  formatDateInput,
  formatTimeInput,
  type FormOutput,
  Screen,
  TIME_RULE,
  TimeField,
  useConfirmedSubmission,
  useConflictDetection,
  useValidatedForm,
} from '../../ui';
import { findStartRefusal, listUnscheduledMonths, suggestStart } from './calendar';
import { CalendarPreview } from './CalendarPreview';
import { useScheduleAuctions, type GroupSchedule } from './queries';

const DURATIONS_SECONDS = [DEFAULT_AUCTION_DURATION_SECONDS, 600, 900, 1800];
const RULES = {
  scope: buildChoiceRule(['oneMonth', 'allMonths']),
  date: DATE_RULE,
  time: TIME_RULE,
  durationSeconds: buildChoiceRule(DURATIONS_SECONDS),
};

interface SchedulerFormProps {
  schedule: GroupSchedule;
  /** The first month that has no auction yet. */
  monthNumber: number;
  onConflict: () => void;
}

export function SchedulerForm({ schedule, monthNumber, onConflict }: SchedulerFormProps) {
  const { t } = useTranslation();
  const serverClock = useServerClock();
  const { group } = schedule;
  const unscheduledMonths = listUnscheduledMonths(schedule);
  const suggestion = suggestStart(schedule, monthNumber, new Date(serverClock.getTimeMs()));
  const { control, formState, getValues, handleSubmit, setError } = useValidatedForm(RULES, {
    scope: 'oneMonth',
    date: formatDateInput(suggestion.date),
    time: formatTimeInput(suggestion.time),
    durationSeconds: DEFAULT_AUCTION_DURATION_SECONDS,
  });
  const [starts, setStarts] = useState<AuctionStart[]>([]);
  const command = useScheduleAuctions();
  const submission = useConfirmedSubmission(command, formState.isDirty);
  useConflictDetection(monthNumber, command, onConflict);

  function reviewCalendar({ scope, ...first }: FormOutput<typeof RULES>) {
    const newStarts = buildAuctionCalendar(
      scope === 'allMonths' ? unscheduledMonths : [monthNumber],
      first,
    );
    const refusal = findStartRefusal(schedule, newStarts, new Date(serverClock.getTimeMs()));
    if (refusal !== null) {
      const details = { monthNumber: refusal.monthNumber, dayCount: MAXIMUM_AUCTION_DELAY_DAYS };
      setError('date', { message: t(`errors.${refusal.code}`, details) }, { shouldFocus: true });
      return;
    }
    setStarts(newStarts);
    submission.openSheet();
  }

  function submitCalendar() {
    const auctions = starts.map((start) => ({ ...start, startsAt: start.startsAt.toISOString() }));
    command.mutate(
      {
        path: { groupId: group.id },
        body: { auctions, durationSeconds: getValues('durationSeconds') },
      },
      {
        onSuccess: () =>
          submission.leaveForm(t('operatorAuctions.scheduler.done', { count: auctions.length })),
      },
    );
  }

  return (
    <Screen
      title={t('operatorAuctions.scheduler.title')}
      subtitle={`${group.code} · ${group.planName}`}
      gap="lg"
      footer={
        <Button
          requiresConnection
          label={t('ui.actions.continue')}
          onPress={handleSubmit(reviewCalendar)}
        />
      }
    >
      {unscheduledMonths.length > 1 && (
        <ChoiceField
          control={control}
          name="scope"
          layout="rows"
          label={t('operatorAuctions.scheduler.scope')}
          options={[
            { value: 'oneMonth', label: t('operatorAuctions.scheduler.oneMonth', { monthNumber }) },
            {
              value: 'allMonths',
              label: t('operatorAuctions.scheduler.allMonths', {
                auctionCount: unscheduledMonths.length,
              }),
              description: t('operatorAuctions.scheduler.allMonthsHint'),
            },
          ]}
        />
      )}
      <FieldCard>
        <DateField
          control={control}
          name="date"
          label={t('operatorAuctions.scheduler.date', { monthNumber })}
          hint={t('operatorAuctions.scheduler.dateHint', {
            dueDate: calculateDueDate(group.startDate, monthNumber),
          })}
        />
        <TimeField control={control} name="time" label={t('operatorAuctions.time')} />
        <ChoiceField
          control={control}
          name="durationSeconds"
          label={t('operatorAuctions.scheduler.duration')}
          hint={t('operatorAuctions.scheduler.durationHint')}
          options={DURATIONS_SECONDS.map((value) => ({
            value,
            label: t('operatorAuctions.scheduler.minuteCount', { minuteCount: value / 60 }),
          }))}
        />
      </FieldCard>
      <ConfirmSheet
        {...submission.sheetProps}
        title={t('operatorAuctions.scheduler.confirmTitle', { count: starts.length })}
        confirmLabel={t('operatorAuctions.scheduler.confirm')}
        onConfirm={submitCalendar}
      >
        <CalendarPreview startDate={group.startDate} starts={starts} />
      </ConfirmSheet>
      {submission.discardSheet}
    </Screen>
  );
}
