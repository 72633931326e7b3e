import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../context.ts';
import type { Transfer } from '../get-credit.ts';

/** A UPI address or a name that more users share identifies nobody. */
const MAXIMUM_USERS_PER_TEXT = 8;
/** Members of a group owe equal amounts, so only a rare amount suggests a payer. */
const MAXIMUM_INSTALMENTS_PER_AMOUNT = 2;
/** Banks truncate names and UPI addresses. A text of this length or more matches as a prefix. */
const MINIMUM_PREFIX_LENGTH = 8;
const MINIMUM_NAME_LENGTH = 4;
const NAME_WORD_COUNTS = [1, 2, 3];
const MAXIMUM_NARRATION_WORD_COUNT = 20;

// Each expression has an index.
const UPI_ADDRESS = sql`upi_address collate "C"`;
const NAME_LETTERS = sql`regexp_replace(lower(name), '[^a-z]', '', 'g') collate "C"`;

/** Returns each run of consecutive words in the narration, as lower-case letters only. */
function listPossibleNames({ narration }: Transfer): string[] {
  const words = narration.toLowerCase().match(/[a-z]+/g) ?? [];
  return words
    .slice(0, MAXIMUM_NARRATION_WORD_COUNT)
    .flatMap((_, index) =>
      NAME_WORD_COUNTS.map((count) => words.slice(index, index + count).join('')),
    )
    .filter((name) => name.length >= MINIMUM_NAME_LENGTH);
}

/** Returns a lookup of user ids by key, which is empty for a key with over `maximumCount` rows. */
function createUserLookup<Key>(rows: { key: Key; userId: string | null }[], maximumCount: number) {
  const rowsByKey = Map.groupBy(rows, ({ key }) => key);
  return function listUserIds(key: Key): string[] {
    const matchingRows = rowsByKey.get(key) ?? [];
    return matchingRows.length > maximumCount
      ? []
      : matchingRows.flatMap(({ userId }) => userId ?? []);
  };
}

async function loadUsersByText(context: Context, expression: RawBuilder<unknown>, keys: string[]) {
  // '~' sorts after every character of a name or a UPI address.
  const { rows } = await sql<{ key: string; userId: string }>`
    select key, matches.user_id from unnest(${[...new Set(keys)]}::text[]) as key,
    lateral (
      select id as user_id from users
      where ${expression} between key
        and case when length(key) >= ${MINIMUM_PREFIX_LENGTH} then key || '~' else key end
      order by ${expression} limit ${MAXIMUM_USERS_PER_TEXT + 1}
    ) as matches
  `.execute(context.database);
  return createUserLookup(rows, MAXIMUM_USERS_PER_TEXT);
}

async function loadUsersByAmountDue(context: Context, amountsPaise: number[]) {
  const { rows } = await sql<{ key: number; userId: string | null }>`
    select key, (select user_id from memberships where id = matches.membership_id)
    from unnest(${[...new Set(amountsPaise)]}::int8[]) as key,
    lateral (
      select membership_id from instalments
      where outstanding_paise > 0 and outstanding_paise = key
      limit ${MAXIMUM_INSTALMENTS_PER_AMOUNT + 1}
    ) as matches
  `.execute(context.database);
  return createUserLookup(rows, MAXIMUM_INSTALMENTS_PER_AMOUNT);
}

/** Reads the users whom a page of transfers suggests, and returns their lookup function. */
export async function loadSuggestedUsers(context: Context, transfers: Transfer[]) {
  const upiAddresses = transfers.flatMap(({ payerUpiAddress }) => payerUpiAddress ?? []);
  const names = transfers.flatMap(listPossibleNames);
  const amountsPaise = transfers.map(({ amountPaise }) => amountPaise);
  const listByUpiAddress = await loadUsersByText(context, UPI_ADDRESS, upiAddresses);
  const listByName = await loadUsersByText(context, NAME_LETTERS, names);
  const listByAmountDue = await loadUsersByAmountDue(context, amountsPaise);

  return function getSuggestedUserIds(transfer: Transfer) {
    return {
      byUpiAddress: listByUpiAddress(transfer.payerUpiAddress ?? ''),
      byName: listPossibleNames(transfer).flatMap(listByName),
      byAmountDue: listByAmountDue(transfer.amountPaise),
    };
  };
}
