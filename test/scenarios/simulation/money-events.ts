import { getDues } from '@chit/server/modules/instalments/queries.ts';
import { recordPayment } from '@chit/server/modules/payments/confirm-manually.ts';
import { cancelPayment } from '@chit/server/modules/payments/fail-payment.ts';
import { reversePayment } from '@chit/server/modules/payments/reverse-payment.ts';
import { getPrize } from '@chit/server/modules/prizes/get-prize.ts';
import { UNPAID_REFUNDS } from '@chit/server/modules/refunds/unpaid-refunds.ts';

import { createBankReference } from '../../factories/money.ts';
import { confirmAsOperator, createPendingPayment } from '../../factories/payments.ts';
import { createAcceptedSurety, createPayout, createRefund } from '../../factories/prizes.ts';
import { attemptCommand, listTickets, type Term, type Ticket } from './term.ts';

function recordAtCounter({ server, operator }: Term, ticket: Ticket, amountPaise: number) {
  return recordPayment(server.context, operator, ticket.id, {
    method: 'BankTransfer',
    amountPaise,
    bankReference: createBankReference(),
  });
}

/** Sometimes she cancels first, and the operator confirms the Failed payment. */
async function payInApp(term: Term, ticket: Ticket, amountPaise: number) {
  const { server, random } = term;
  if (ticket.member === undefined) return recordAtCounter(term, ticket, amountPaise);
  const payment = await createPendingPayment(server, ticket.member, { amountPaise });
  if (random.pickBoolean(10)) await cancelPayment(server.context, ticket.member, payment.id);
  return confirmAsOperator(server, payment);
}

/** Each holder pays in full, in part, too much or nothing. */
export async function collectRandomPayments(term: Term) {
  const { server, random } = term;
  for (const ticket of await listTickets(term)) {
    const { outstandingPaise } = await getDues(server.context, ticket.id);
    if (ticket.isVacant || outstandingPaise === 0 || random.pickBoolean(25)) continue;

    if (random.pickBoolean(15)) {
      const amountPaise = random.pickInteger(1, outstandingPaise);
      await attemptCommand(term, 'partPayment', payInApp(term, ticket, amountPaise));
    } else if (random.pickBoolean(15)) {
      const command = recordAtCounter(
        term,
        ticket,
        outstandingPaise + random.pickInteger(1, 90_000_00),
      );
      await attemptCommand(term, 'excessPayment', command, ['PAYMENT_TOO_LARGE']);
    } else {
      const eventName = ticket.isOverdue ? 'latePayment' : 'payment';
      await attemptCommand(term, eventName, payInApp(term, ticket, outstandingPaise));
    }
  }
}

export async function collectAllDues(term: Term) {
  for (const ticket of await listTickets(term)) {
    const { outstandingPaise } = await getDues(term.server.context, ticket.id);
    if (!ticket.isVacant && outstandingPaise > 0) {
      await recordAtCounter(term, ticket, outstandingPaise);
    }
  }
}

/** Reverses any confirmed payment of the term, also one of a removed or transferred ticket. */
export async function reverseRandomPayment(term: Term) {
  const { server, random, operator, groupId } = term;
  const payments = await server.database
    .selectFrom('payments')
    .select('id')
    .where('groupId', '=', groupId)
    .where('state', '=', 'Confirmed')
    .orderBy('receiptNumber')
    .execute();
  if (payments.length === 0) return;
  const command = reversePayment(server.context, operator, random.pickItem(payments).id, 'Bounced');
  await attemptCommand(term, 'reversal', command, ['REVERSAL_OF_SET_OFF', 'REVERSAL_AFTER_REFUND']);
}

/** Pays each unpaid prize with a probability of `percent`. */
export async function payPrizes(term: Term, percent: number) {
  const { server, random, operator } = term;
  for (const ticket of await listTickets(term)) {
    if (ticket.status === 'NPS') continue;
    const { stage, setOffPaise } = await getPrize(server.context, operator, ticket.id);
    if (stage === 'Paid' || !random.pickBoolean(percent)) continue;
    if (ticket.status === 'SB') await createAcceptedSurety(server, ticket.member);
    await attemptCommand(
      term,
      setOffPaise > 0 ? 'setOff' : 'payout',
      createPayout(server, ticket.id),
    );
  }
}

/** Pays each refund that is due with a probability of `percent`. */
export async function payRefunds(term: Term, percent: number) {
  const refunds = await term.server.database
    .selectFrom(UNPAID_REFUNDS.as('refunds'))
    .select(['sourceId', 'cause'])
    .where('dueAt', 'is not', null)
    .orderBy('amountPaise')
    .execute();
  for (const { sourceId, cause } of refunds.filter(() => term.random.pickBoolean(percent))) {
    await attemptCommand(term, `refundOf${cause}`, createRefund(term.server, sourceId));
  }
}
