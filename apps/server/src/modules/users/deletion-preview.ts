import { UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { DeletionRefusal } from './schemas.ts';

function getDeletionFacts({ database }: Context, userId: string) {
  const memberships = database
    .selectFrom('memberships')
    .select('memberships.id')
    .where('memberships.userId', '=', userId);
  const openTickets = memberships
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .where('memberships.removedAt', 'is', null)
    .where('groups.endedAt', 'is', null);
  const payments = database.selectFrom('payments').select('id').where('userId', '=', userId);
  const unconfirmedPayments = payments.where('state', 'in', UNCONFIRMED_PAYMENT_STATES);
  const agreements = database
    .selectFrom('agreements')
    .select('userId')
    .where('userId', '=', userId);
  const balances = database
    .selectFrom('ledgerAccounts')
    .select('ownerId')
    .where('balancePaise', '<>', 0);

  return database
    .selectFrom('users')
    .select(({ exists, or }) => [
      'role',
      exists(openTickets).as('hasOpenTicket'),
      exists(unconfirmedPayments.where('isJoining', '=', true)).as('hasHold'),
      exists(unconfirmedPayments).as('hasUnconfirmedPayment'),
      exists(balances.where('ownerId', '=', userId)).as('hasUserBalance'),
      exists(balances.where('ownerId', 'in', memberships)).as('hasMembershipBalance'),
      or([exists(payments), exists(memberships), exists(agreements)])
        .$castTo<boolean>()
        .as('hasFinancialRecords'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

function selectRefusal(
  facts: Awaited<ReturnType<typeof getDeletionFacts>>,
): DeletionRefusal | null {
  if (facts.role === 'operator') return 'DELETION_BY_OPERATOR';
  if (facts.hasOpenTicket) return 'DELETION_WITH_OPEN_TICKET';
  if (facts.hasHold) return 'DELETION_WITH_HOLD';
  if (facts.hasUnconfirmedPayment) return 'DELETION_WITH_UNCONFIRMED_PAYMENT';
  if (facts.hasUserBalance || facts.hasMembershipBalance) return 'DELETION_WITH_BALANCE';
  return null;
}

/** What prevents the deletion of her account, if anything, and whether records would be retained. */
export async function previewDeletion(context: Context, userId: string) {
  const facts = await getDeletionFacts(context, userId);
  return { refusal: selectRefusal(facts), hasFinancialRecords: facts.hasFinancialRecords };
}
