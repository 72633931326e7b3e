import { calculatePayoutDeadline, formatMaskedAccount } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { TimelineStep } from '../../ui';
import type { Prize } from './queries';

function buildSuretyStep(t: Translator, { stage, surety }: Prize): TimelineStep {
  const { submittedAt, reviewedAt, rejectionReason } = surety ?? {};
  if (stage === 'SuretyReview') {
    const subtitle = t('prizes.timeline.sent', { submittedAt });
    return { state: 'current', title: t('prizes.timeline.inReview'), subtitle };
  }
  if (surety?.state === 'Accepted') {
    const subtitle = t('prizes.timeline.acceptedOn', { submittedAt, reviewedAt });
    return { state: 'done', title: t('prizes.timeline.accepted'), subtitle };
  }
  if (stage !== 'SuretyNeeded') return { state: 'done', title: t('prizes.timeline.notNeeded') };
  if (surety?.state === 'Rejected') {
    const subtitle = t('prizes.timeline.rejectedOn', { reviewedAt, rejectionReason });
    return { state: 'failed', title: t('prizes.timeline.rejected'), subtitle };
  }
  const subtitle = t('prizes.timeline.suretyTypes');
  return { state: 'current', title: t('prizes.stage.SuretyNeeded'), subtitle };
}

function describeDestination(t: Translator, { transferPaise, payout, payee }: Prize): string {
  if (transferPaise === 0) return t('prizes.timeline.setOff');
  const { accountNumberLastFour, ifsc } = payout ?? payee.bankAccount ?? {};
  if (!accountNumberLastFour || !ifsc) return t('prizes.timeline.payment');
  return t('prizes.timeline.paymentTo', {
    account: formatMaskedAccount({ accountNumberLastFour, ifsc }),
  });
}

function buildPayoutStep(t: Translator, prize: Prize): TimelineStep {
  const { payout, payoutPeriodDays, stageStartedAt } = prize;
  const title = describeDestination(t, prize);
  if (payout !== null) return { state: 'done', title, subtitle: t('prizes.timeline.paid', payout) };
  if (prize.stage !== 'Payable') {
    const subtitle = t('prizes.timeline.period', { count: payoutPeriodDays });
    return { state: 'upcoming', title, subtitle };
  }
  const deadlineDate = calculatePayoutDeadline(new Date(stageStartedAt), payoutPeriodDays);
  const subtitle = t(prize.isLate ? 'prizes.timeline.late' : 'prizes.timeline.due', {
    deadlineDate,
  });
  return { state: 'current', title, subtitle };
}

/** The win, the surety and the payout. `winTitle` differs between the winner and an operator. */
export function buildPrizeTimeline(t: Translator, prize: Prize, winTitle: string): TimelineStep[] {
  const { wonAt, prizePaise } = prize;
  return [
    { state: 'done', title: winTitle, subtitle: t('prizes.timeline.wonOn', { wonAt, prizePaise }) },
    buildSuretyStep(t, prize),
    buildPayoutStep(t, prize),
  ];
}
