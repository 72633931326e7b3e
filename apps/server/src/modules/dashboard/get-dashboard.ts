import { isDueSoon, sumPaise, toBusinessDate, type NextInstalment } from '@chit/domain';

import type { Context } from '../../context.ts';
import { findNextUserAuction } from '../auctions/summaries.ts';
import { listChits, type Chit } from '../chits/queries.ts';
import { countUnreadAlerts, listEnrolmentAlerts } from './alert-queries.ts';

/** What she paid into a removed ticket or a cancelled group is a refund, no longer savings. */
function calculateTotals(allChits: Chit[]) {
  const chits = allChits.filter(({ phase }) => phase !== 'Removed' && phase !== 'Cancelled');
  const paidInstalments = chits
    .flatMap(({ instalments }) => instalments)
    .filter(({ state }) => state === 'Paid');
  return {
    savingsPaise: sumPaise(paidInstalments.map(({ grossPaise }) => grossPaise)),
    investedPaise: sumPaise(paidInstalments.map(({ netPaise }) => netPaise)),
    dividendEarnedPaise: sumPaise(chits.map(({ dividendEarnedPaise }) => dividendEarnedPaise)),
  };
}

/** Once the removal notice's amount is Pending, the next instalment is not subject to the notice. */
function buildInstalmentRow(chit: Chit, instalment: NextInstalment) {
  const removalNoticeAt = chit.isNoticePaymentPending ? null : chit.removalNoticeAt;
  return { ...chit, ...instalment, removalNoticeAt };
}

function listNextInstalments(chits: Chit[], today: string) {
  const instalments = chits
    .flatMap((chit) => (chit.nextInstalment ? [buildInstalmentRow(chit, chit.nextInstalment)] : []))
    .toSorted((first, second) => first.dueDate.localeCompare(second.dueDate));
  return {
    duePayments: instalments.filter((instalment) => isDueSoon(instalment, today)),
    activePayments: instalments
      .filter((instalment) => !isDueSoon(instalment, today))
      .filter(({ phase, state }) => phase === 'Running' && state !== 'Pending'),
  };
}

export async function getDashboard(context: Context, userId: string) {
  const { chits, heldTickets } = await listChits(context, userId);
  return {
    membershipIds: chits.map(({ membershipId }) => membershipId),
    totals: calculateTotals(chits),
    ...listNextInstalments(chits, toBusinessDate(context.clock.getTime())),
    pendingPayments: [...heldTickets, ...chits.flatMap((chit) => chit.unconfirmedPayments)],
    chitsAwaitingAgreement: chits.filter(({ isAgreementDue }) => isAgreementDue),
    chitsAwaitingSurety: chits.filter(({ status }) => status === 'SB'),
    enrolmentAlerts: await listEnrolmentAlerts(context, userId),
    unreadAlertCount: await countUnreadAlerts(context, userId),
    nextAuction: await findNextUserAuction(context, userId),
  };
}
