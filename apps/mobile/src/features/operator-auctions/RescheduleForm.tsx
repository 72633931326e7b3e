import {
  addDays,
  calculateEarliestStart,
  EARLIER_START_NOTICE_HOURS,
  toBusinessDate,
  toBusinessTime,
  toInstant,
} from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import {
  Button,
  ConfirmSheet,
  DATE_RULE,
  DateField,
  DetailRow,
  FieldCard,
  FieldSection,
  formatDateInput,
  formatTimeInput,
  type FormOutput,
  Notice,
  REASON_RULE,
  ReasonField,
  Screen,
  TIME_RULE,
  TimeField,
  useConfirmedSubmission,
  useConflictDetection,
  useValidatedForm,
} from '../../ui';
import type { Auction } from '../auctions/queries';
import { AuctionTermsCard } from './AuctionTermsCard';
import { useRescheduleAuction } from './queries';
import { StartTimeCard } from './StartTimeCard';

const COMMON_REASONS = ['holiday', 'network', 'request', 'mistake'] as const;
const RULES = {
  date: DATE_RULE,
  time: TIME_RULE,
  reason: REASON_RULE,
};

export function RescheduleForm({
  auction,
  onConflict,
}: {
  auction: Auction;
  onConflict: () => void;
}) {
  const { t } = useTranslation();
  const serverClock = useServerClock();
  const currentStart = new Date(auction.startsAt);
  const suggestedDate = addDays(
    toBusinessDate(new Date(Math.max(currentStart.getTime(), serverClock.getTimeMs()))),
    1,
  );
  const { control, formState, handleSubmit, setError } = useValidatedForm(RULES, {
    date: formatDateInput(suggestedDate),
    time: formatTimeInput(toBusinessTime(currentStart)),
    reason: '',
  });
  const [newStart, setNewStart] = useState({ startsAt: currentStart, reason: '' });
  const command = useRescheduleAuction();
  const submission = useConfirmedSubmission(command, formState.isDirty);
  useConflictDetection(auction.startsAt, command, onConflict);
  const isLive = auction.state === 'Live';
  const canMoveEarlier = auction.state === 'Scheduled' && auction.suspensionCause === null;

  /** The server also knows whether a Scheduled auction opened before it was rescheduled. */
  function findStartError(startsAt: Date): string | null {
    if (startsAt.getTime() === currentStart.getTime()) return t('errors.AUCTION_START_UNCHANGED');
    const earliestStart = calculateEarliestStart(
      { startsAt: currentStart, hasOpened: isLive },
      new Date(serverClock.getTimeMs()),
    );
    if (startsAt >= earliestStart) return null;
    return t('errors.AUCTION_START_TOO_EARLY', { startsAt: earliestStart.toISOString() });
  }

  function reviewNewStart({ date, time, reason }: FormOutput<typeof RULES>) {
    const startsAt = toInstant(date, time);
    const message = findStartError(startsAt);
    if (message !== null) {
      setError('date', { message }, { shouldFocus: true });
      return;
    }
    setNewStart({ startsAt, reason });
    submission.openSheet();
  }

  function submitNewStart() {
    const body = { ...newStart, startsAt: newStart.startsAt.toISOString() };
    command.mutate(
      { path: { auctionId: auction.id }, body },
      { onSuccess: () => submission.leaveForm(t('operatorAuctions.reschedule.done')) },
    );
  }

  return (
    <Screen
      title={t('operatorAuctions.reschedule.title')}
      gap="lg"
      footer={
        <Button
          requiresConnection
          label={t('ui.actions.continue')}
          disabledReason={auction.state === 'Closed' ? t('errors.AUCTION_ENDED') : null}
          onPress={handleSubmit(reviewNewStart)}
        />
      }
    >
      <AuctionTermsCard auction={auction} />
      <FieldCard>
        <DateField
          control={control}
          name="date"
          label={t('operatorAuctions.reschedule.date')}
          hint={
            canMoveEarlier
              ? t('operatorAuctions.reschedule.dateHint', { hourCount: EARLIER_START_NOTICE_HOURS })
              : undefined
          }
        />
        <TimeField control={control} name="time" label={t('operatorAuctions.time')} />
      </FieldCard>
      <FieldSection title={t('operatorAuctions.reschedule.reasonTitle')}>
        <ReasonField
          control={control}
          name="reason"
          hint={t('operatorAuctions.reschedule.reasonHint')}
          reasons={COMMON_REASONS.map((key) => t(`operatorAuctions.reschedule.reasons.${key}`))}
        />
      </FieldSection>
      <ConfirmSheet
        {...submission.sheetProps}
        title={t('operatorAuctions.reschedule.confirmTitle', { groupCode: auction.groupCode })}
        confirmLabel={t('operatorAuctions.actions.reschedule')}
        confirmVariant={isLive ? 'danger' : 'primary'}
        onConfirm={submitNewStart}
      >
        <StartTimeCard label={t('operatorAuctions.reschedule.date')} startsAt={newStart.startsAt} />
        <DetailRow label={t('ui.reason')} value={newStart.reason} />
        {isLive && <Notice tone="warning" message={t('operatorAuctions.reschedule.liveEffect')} />}
        <Notice message={t('operatorAuctions.reschedule.effect')} />
      </ConfirmSheet>
      {submission.discardSheet}
    </Screen>
  );
}
