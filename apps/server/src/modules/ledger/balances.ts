import type { LedgerEntryType } from '@chit/domain';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import type { LedgerAccount } from './post-ledger-transaction.ts';

export async function getBalance(context: Context, account: LedgerAccount): Promise<number> {
  const row = await context.database
    .selectFrom('ledgerAccounts')
    .select('balancePaise')
    .where('ownerId', '=', account.ownerId)
    .where('accountType', '=', account.accountType)
    .executeTakeFirst();
  return row?.balancePaise ?? 0;
}

export async function sumMembershipEntries(
  context: Context,
  membershipId: string,
  types: LedgerEntryType[],
): Promise<number> {
  const { totalPaise } = await context.database
    .selectFrom('ledgerEntries')
    .select(buildPaiseSum('amountPaise').as('totalPaise'))
    .where('ownerId', '=', membershipId)
    .where('type', 'in', types)
    .executeTakeFirstOrThrow();
  return totalPaise;
}
