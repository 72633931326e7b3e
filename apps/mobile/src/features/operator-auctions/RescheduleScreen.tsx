import {
  addDays,
  calculateEarliestStart,
  EARLIER_START_NOTICE_HOURS,
  toBusinessDate,
  toBusinessTime,
  toInstant,
} from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import {
  Button,
  ChoiceChip,
  ConfirmSheet,
  DATE_RULE,
  DateField,
  DetailRow,
  formatDateInput,
  formatTimeInput,
  MAXIMUM_REASON_LENGTH,
  Notice,
  QueryBoundary,
  REASON_RULE,
  Row,
  Screen,
  Stack,
  TextField,
  TIME_RULE,
  TimeField,
  useConfirmedSubmission,
  useConflictDetection,
  useValidatedForm,
  type FormOutput,
} from '../../ui';
import { useAuction, type Auction } from '../auctions/queries';
import { AuctionTermsCard } from './AuctionTermsCard';
import { useRescheduleAuction } from './queries';
import { StartTimeCard } from './StartTimeCard';

const COMMON_REASONS = ['holiday', 'network', 'request', 'mistake'] as const;
const RULES = {
  date: DATE_RULE,
  time: TIME_RULE,
  reason: REASON_RULE,
};

function RescheduleForm({ auction, onConflict }: { auction: Auction; onConflict: () => void }) {
  const { t } = useTranslation();
  const serverClock = useServerClock();
  const currentStart = new Date(auction.startsAt);
  const suggestNewDate = () =>
    addDays(toBusinessDate(new Date(Math.max(currentStart.getTime(), serverClock.getTimeMs()))), 1);
  const { control, formState, handleSubmit, setError, setValue } = useValidatedForm(RULES, {
    date: formatDateInput(suggestNewDate()),
    time: formatTimeInput(toBusinessTime(currentStart)),
    reason: '',
  });
  const typedReason = useWatch({ control, name: 'reason' });
  const [newStart, setNewStart] = useState({ startsAt: currentStart, reason: '' });
  const command = useRescheduleAuction();
  const submission = useConfirmedSubmission(command, formState.isDirty);
  useConflictDetection(auction.startsAt, command, onConflict);
  const isLive = auction.state === 'Live';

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
      <DateField
        control={control}
        name="date"
        label={t('operatorAuctions.reschedule.date')}
        hint={
          isLive
            ? undefined
            : t('operatorAuctions.reschedule.dateHint', { hourCount: EARLIER_START_NOTICE_HOURS })
        }
      />
      <TimeField control={control} name="time" label={t('operatorAuctions.time')} />
      <Stack gap="sm">
        <TextField
          control={control}
          name="reason"
          label={t('ui.reason')}
          hint={t('operatorAuctions.reschedule.reasonHint')}
          maxLength={MAXIMUM_REASON_LENGTH}
        />
        <Row wrap>
          {COMMON_REASONS.map((key) => t(`operatorAuctions.reschedule.reasons.${key}`)).map(
            (reason) => (
              <ChoiceChip
                key={reason}
                label={reason}
                selected={reason === typedReason}
                onPress={() => setValue('reason', reason, { shouldValidate: true })}
              />
            ),
          )}
        </Row>
      </Stack>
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

export function RescheduleScreen() {
  const { t } = useTranslation();
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  const query = useAuction(auctionId);
  const [formKey, setFormKey] = useState(0);

  return (
    <QueryBoundary
      query={query}
      title={t('operatorAuctions.reschedule.title')}
      skeleton={['details', 'field', 'field', 'field', 'tabs']}
    >
      {(auction) => (
        <RescheduleForm
          key={formKey}
          auction={auction}
          onConflict={() => setFormKey(formKey + 1)}
        />
      )}
    </QueryBoundary>
  );
}
