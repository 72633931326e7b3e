import { addDays, toBusinessDate, toBusinessTime, toInstant } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import {
  buildTextRule,
  Button,
  ChoiceChip,
  ConfirmSheet,
  DATE_RULE,
  DateField,
  DetailRow,
  formatDateInput,
  formatTimeInput,
  Notice,
  QueryBoundary,
  Row,
  Screen,
  Stack,
  TextField,
  TIME_RULE,
  TimeField,
  useValidatedForm,
  type FormOutput,
} from '../../ui';
import { useAuction, type Auction } from '../auctions/queries';
import { AuctionTermsCard } from './AuctionTermsCard';
import { usePostponeAuction } from './queries';
import { StartTimeCard } from './StartTimeCard';
import { useConfirmedSubmission } from './use-confirmed-submission';

const MAXIMUM_REASON_LENGTH = 200;
const COMMON_REASONS = ['holiday', 'network', 'request'] as const;
const RULES = {
  date: DATE_RULE,
  time: TIME_RULE,
  reason: buildTextRule({ minLength: 3, maxLength: MAXIMUM_REASON_LENGTH }),
};

function PostponeForm({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const serverClock = useServerClock();
  const currentStart = new Date(auction.startsAt);
  const getEarliestStart = () =>
    new Date(Math.max(currentStart.getTime(), serverClock.getTimeMs()));
  const { control, formState, handleSubmit, setError, setValue } = useValidatedForm(RULES, {
    date: formatDateInput(addDays(toBusinessDate(getEarliestStart()), 1)),
    time: formatTimeInput(toBusinessTime(currentStart)),
    reason: '',
  });
  const typedReason = useWatch({ control, name: 'reason' });
  const [postponement, setPostponement] = useState({ startsAt: currentStart, reason: '' });
  const command = usePostponeAuction();
  const submission = useConfirmedSubmission(command, formState.isDirty);
  const isLive = auction.state === 'Live';

  function reviewPostponement({ date, time, reason }: FormOutput<typeof RULES>) {
    const startsAt = toInstant(date, time);
    const earliestStart = getEarliestStart();
    if (startsAt <= earliestStart) {
      const message = t('errors.POSTPONEMENT_NOT_LATER', { startsAt: earliestStart.toISOString() });
      setError('date', { message }, { shouldFocus: true });
      return;
    }
    setPostponement({ startsAt, reason });
    submission.openSheet();
  }

  function submitPostponement() {
    const body = { ...postponement, startsAt: postponement.startsAt.toISOString() };
    command.mutate(
      { path: { auctionId: auction.id }, body },
      { onSuccess: () => submission.leaveForm(t('operatorAuctions.postpone.done')) },
    );
  }

  return (
    <Screen
      title={t('operatorAuctions.postpone.title')}
      gap="lg"
      footer={
        <Button
          requiresConnection
          label={t('ui.actions.continue')}
          disabledReason={auction.state === 'Closed' ? t('errors.AUCTION_ENDED') : null}
          onPress={handleSubmit(reviewPostponement)}
        />
      }
    >
      <AuctionTermsCard auction={auction} />
      <DateField control={control} name="date" label={t('operatorAuctions.postpone.date')} />
      <TimeField control={control} name="time" label={t('operatorAuctions.time')} />
      <Stack gap="sm">
        <TextField
          control={control}
          name="reason"
          label={t('ui.reason')}
          hint={t('operatorAuctions.postpone.reasonHint')}
          maxLength={MAXIMUM_REASON_LENGTH}
        />
        <Row wrap>
          {COMMON_REASONS.map((key) => t(`operatorAuctions.postpone.reasons.${key}`)).map(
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
        title={t('operatorAuctions.postpone.confirmTitle', { groupCode: auction.groupCode })}
        confirmLabel={t('operatorAuctions.actions.postpone')}
        confirmVariant={isLive ? 'danger' : 'primary'}
        onConfirm={submitPostponement}
      >
        <StartTimeCard
          label={t('operatorAuctions.postpone.date')}
          startsAt={postponement.startsAt}
        />
        <DetailRow label={t('ui.reason')} value={postponement.reason} />
        {isLive && <Notice tone="warning" message={t('operatorAuctions.postpone.liveEffect')} />}
        <Notice message={t('operatorAuctions.postpone.effect')} />
      </ConfirmSheet>
      {submission.discardSheet}
    </Screen>
  );
}

export function PostponeScreen() {
  const { t } = useTranslation();
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  const query = useAuction(auctionId);

  return (
    <QueryBoundary
      query={query}
      title={t('operatorAuctions.postpone.title')}
      skeleton={['card', 'field', 'field']}
    >
      {(auction) => <PostponeForm key={auction.startsAt} auction={auction} />}
    </QueryBoundary>
  );
}
