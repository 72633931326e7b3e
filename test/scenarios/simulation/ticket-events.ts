import { cancelPayment } from '@chit/server/modules/payments/fail-payment.ts';

import { confirmAsOperator, createHold } from '../../factories/payments.ts';
import { createRemoval } from '../../factories/prizes.ts';
import { transferTicket } from '../../factories/service-requests.ts';
import { attemptCommand, listTickets, type Term } from './term.ts';

/** Sometimes a cancelled hold's money arrives after the ticket is sold, and becomes refundable. */
export async function sellTicket({ server, random, subscribers }: Term, groupId: string) {
  const lateBuyer = random.pickItem(subscribers);
  const cancelledHold = random.pickBoolean(10) && (await createHold(server, lateBuyer, groupId));
  if (cancelledHold) await cancelPayment(server.context, lateBuyer, cancelledHold.id);

  await confirmAsOperator(server, await createHold(server, random.pickItem(subscribers), groupId));
  if (cancelledHold) await confirmAsOperator(server, cancelledHold);
}

export async function sellVacantTicket(term: Term) {
  const tickets = await listTickets(term);
  if (tickets.some(({ isVacant }) => isVacant)) {
    await attemptCommand(term, 'vacantJoin', sellTicket(term, term.groupId));
  }
}

async function listNonPrizedTickets(term: Term) {
  return (await listTickets(term)).filter(({ status, member }) => status === 'NPS' && member);
}

/** Moves the clock on by the notice period. */
export async function removeRandomDefaulter(term: Term) {
  const defaulters = (await listNonPrizedTickets(term)).filter(({ isOverdue }) => isOverdue);
  if (defaulters.length === 0) return;
  const input = term.random.pickBoolean(25) ? { feePaise: 0 } : {};
  const { id } = term.random.pickItem(defaulters);
  await attemptCommand(term, 'removal', createRemoval(term.server, id, input));
}

export async function transferRandomTicket(term: Term) {
  const { server, random, subscribers } = term;
  const tickets = await listNonPrizedTickets(term);
  if (tickets.length === 0) return;
  const { member } = random.pickItem(tickets);
  const recipient = random.pickItem(subscribers.filter(({ userId }) => userId !== member.userId));
  const command = transferTicket(server, member, recipient);
  await attemptCommand(term, 'transfer', command, ['TRANSFER_WITH_DUES']);
}
