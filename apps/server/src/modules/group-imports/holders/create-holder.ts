import type { Transaction } from '../../../database/transaction.ts';

/** Treats "R. Meena" and "r meena" as one name. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll(/[\s.]+/g, ' ')
    .trim();
}

/**
 * Returns the id of the unmatched imported user with this number and name. Family members who
 * share a number are separate users. The row is locked, so that no match overlooks her new ticket.
 */
export async function findOrCreateHolder(
  transaction: Transaction,
  { name, phone }: { name: string; phone: string },
): Promise<string> {
  const holders = await transaction.database
    .selectFrom('users')
    .select(['id', 'name'])
    .where('phone', '=', phone)
    .where('isImported', '=', true)
    .where('matchedUserId', 'is', null)
    .forNoKeyUpdate()
    .execute();
  const existingHolder = holders.find(
    (holder) => normalizeName(holder.name ?? '') === normalizeName(name),
  );
  if (existingHolder !== undefined) return existingHolder.id;

  const { id } = await transaction.database
    .insertInto('users')
    .values({ name, phone, isImported: true, createdAt: transaction.clock.getTime() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
