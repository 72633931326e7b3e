import { isUnconfirmed, toBusinessDate, UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../context.ts';
import { findNextGroupAuction } from '../auctions/summaries.ts';
import { listMembershipCertificates } from '../certificates/queries.ts';
import { listInstalments } from '../instalments/queries.ts';
import {
  listPayments,
  MAXIMUM_TICKET_PAYMENT_COUNT,
  selectPaymentSummaries,
} from '../payments/list-payments.ts';
import { listMonthResults } from '../settlements/queries.ts';
import { getOwnChit, selectChits } from './select-chits.ts';
import { summarizeChit } from './summarize-chit.ts';

export type Chit = Awaited<ReturnType<typeof listChits>>['chits'][number];

function listUnconfirmedPayments(context: Context, userId: string) {
  return selectPaymentSummaries(context)
    .select('groups.chitValuePaise')
    .where('payments.userId', '=', userId)
    .where('payments.state', 'in', UNCONFIRMED_PAYMENT_STATES)
    .orderBy('payments.createdAt')
    .orderBy('payments.id')
    .execute();
}

/** Open chits come first, in the order that she joined them; then ended ones, latest first. */
export async function listChits(context: Context, userId: string) {
  const rows = await selectChits(context, userId)
    .orderBy('endedAt', (order) => order.desc().nullsFirst())
    .orderBy('memberships.joinedAt')
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber')
    .execute();
  const instalments = await listInstalments(
    context,
    rows.map(({ membershipId }) => membershipId),
  );
  const payments = await listUnconfirmedPayments(context, userId);
  const instalmentPayments = payments.filter(({ isJoining }) => !isJoining);
  const today = toBusinessDate(context.clock.getTime());

  const chits = rows.map((row) => ({
    ...row,
    instalments: instalments.filter(({ membershipId }) => membershipId === row.membershipId),
    unconfirmedPayments: instalmentPayments.filter(
      ({ membershipId }) => membershipId === row.membershipId,
    ),
  }));
  return {
    heldTickets: payments.filter(({ isJoining }) => isJoining),
    chits: chits.map((chit) => summarizeChit(chit, today)),
  };
}

export async function getChitDetail(context: Context, userId: string, membershipId: string) {
  const chit = await getOwnChit(context, userId, membershipId);
  const { groupId } = chit;
  const instalments = await listInstalments(context, [membershipId]);
  // Filtered by user too, because after a transfer the receipts stay with their payer.
  const { items: payments } = await listPayments(context, {
    userId,
    membershipId,
    limit: MAXIMUM_TICKET_PAYMENT_COUNT,
  });
  const unconfirmedPayments = payments.filter(isUnconfirmed);
  const today = toBusinessDate(context.clock.getTime());

  return {
    ...summarizeChit({ ...chit, instalments, unconfirmedPayments }, today),
    payments,
    monthResults: await listMonthResults(context, groupId),
    certificates: await listMembershipCertificates(context, { id: membershipId, groupId, userId }),
    nextAuction: chit.endedAt === null ? await findNextGroupAuction(context, groupId) : null,
  };
}
