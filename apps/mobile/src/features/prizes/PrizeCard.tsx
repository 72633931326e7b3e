import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Button, Card, QueryView, StatusTimeline } from '../../ui';
import { OwnAccountNotice } from '../payouts/OwnAccountNotice';
import { buildPrizeTimeline } from './prize-timeline';
import { PrizeVoucherButton } from './PrizeVoucherButton';
import { useOwnPrize, type Prize } from './queries';

/** The way from a win to its payout, for an SB or PS ticket of the signed-in user. */
export function PrizeCard({ membershipId }: { membershipId: string }) {
  const query = useOwnPrize(membershipId);

  return (
    <QueryView query={query} skeleton={['card']}>
      {(prize) => <PrizeProgress prize={prize} />}
    </QueryView>
  );
}

function PrizeProgress({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const { gstPaise, setOffPaise, monthNumber, stage } = prize;
  const tense = stage === 'Paid' ? 'paid' : 'unpaid';
  const label =
    setOffPaise > 0
      ? t(`prizes.card.${tense}AfterDues`, { gstPaise, setOffPaise })
      : t(`prizes.card.${tense}`, { gstPaise });

  return (
    <>
      <Card>
        <AmountHeading label={label} amountPaise={prize.transferPaise} />
        <StatusTimeline
          steps={buildPrizeTimeline(t, prize, t('prizes.card.won', { monthNumber }))}
        />
        {stage === 'SuretyNeeded' && (
          <Button
            variant="accent"
            label={t('prizes.surety.give')}
            requiresConnection
            onPress={() => router.push(`/chits/${prize.membershipId}/surety`)}
          />
        )}
        {stage === 'Paid' && <PrizeVoucherButton prize={prize} />}
      </Card>
      {stage !== 'Paid' && <OwnAccountNotice payee={prize.payee} />}
    </>
  );
}
