import type { LedgerEntryType } from '@chit/domain';
import { sql } from 'kysely';

import type { LedgerAccountType, LedgerSourceType } from '../../database/schema.generated.ts';
import type { Transaction } from '../../database/transaction.ts';

export interface LedgerAccount {
  accountType: LedgerAccountType;
  /** The membership's or the user's id for their accounts, and the group's for all others. */
  ownerId: string;
}

export interface LedgerEntry extends LedgerAccount {
  type: LedgerEntryType;
  /** Positive in the owner's favour. Cash that a group holds is a negative Cash balance. */
  amountPaise: number;
}

export interface LedgerSource {
  sourceType: LedgerSourceType;
  sourceId: string;
}

interface LedgerTransaction extends LedgerSource {
  groupId: string;
  correctedTransactionId?: number;
  entries: LedgerEntry[];
}

/**
 * The only writer of the ledger. Entries of zero are left out. The database rejects entries that
 * do not sum to zero, and a source that is posted twice.
 */
export async function postLedgerTransaction(
  transaction: Transaction,
  { entries: allEntries, ...header }: LedgerTransaction,
): Promise<void> {
  const entries = allEntries.filter(({ amountPaise }) => amountPaise !== 0);
  const { id: transactionId } = await transaction.database
    .insertInto('ledgerTransactions')
    .values({ ...header, postedAt: transaction.clock.getTime() })
    .returning('id')
    .executeTakeFirstOrThrow();

  await sql`
    with entries as (
      select * from unnest(
        ${entries.map(({ ownerId }) => ownerId)}::uuid[],
        ${entries.map(({ accountType }) => accountType)}::ledger_account_type[],
        ${entries.map(({ type }) => type)}::ledger_entry_type[],
        ${entries.map(({ amountPaise }) => amountPaise)}::int8[]
      ) with ordinality as entry (owner_id, account_type, type, amount_paise, position)
    ),
    -- Creates each account on first use, and locks them in one order to avoid deadlocks.
    accounts as (
      insert into ledger_accounts (owner_id, account_type, balance_paise)
      select owner_id, account_type, sum(amount_paise) from entries
      group by owner_id, account_type
      order by owner_id, account_type
      on conflict (owner_id, account_type) do update
        set balance_paise = ledger_accounts.balance_paise + excluded.balance_paise
      returning owner_id, account_type, balance_paise
    )
    insert into ledger_entries
      (transaction_id, owner_id, account_type, type, amount_paise, balance_paise)
    select ${transactionId}, owner_id, account_type, type, amount_paise,
      -- The account's final balance, less its later entries in this transaction.
      accounts.balance_paise + amount_paise
        - sum(amount_paise) over (partition by owner_id, account_type order by position desc)
    from entries join accounts using (owner_id, account_type)
    order by position
  `.execute(transaction.database);
}
