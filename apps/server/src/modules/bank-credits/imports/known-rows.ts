import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import { runWithoutSequentialScans } from '../../../database/transaction.ts';
import { iterateCooperatively } from '../../../spreadsheets/iterate-cooperatively.ts';
import type { StatementCredit } from '../statement/parse-statement-table.ts';
import { buildTransferKey, isWithinPostingDelay } from '../transfer-identity.ts';

export interface IdentifiedRow extends StatementCredit {
  transferKey: string;
  /** The number of earlier rows in the file that are indistinguishable from this one. */
  occurrenceIndex: number;
}

/** Counts the credits of one transfer key on one date. */
interface DailyCount {
  date: string;
  hasBalance: boolean;
  creditCount: number;
}

function countOccurrences(row: StatementCredit, dailyCounts: DailyCount[] = []): number {
  return dailyCounts
    .filter(({ date, hasBalance }) => {
      // Only a bank's statement has balances, and all its exports agree on a credit's date.
      const areBothFromBank = hasBalance && row.balancePaise !== null;
      return areBothFromBank ? date === row.date : isWithinPostingDelay(date, row.date);
    })
    .reduce((total, { creditCount }) => total + creditCount, 0);
}

/** Numbers the rows that look alike, so that each is stored once however files overlap. */
export async function identifyRows(credits: StatementCredit[]): Promise<IdentifiedRow[]> {
  const dailyCountsByKey = new Map<string, DailyCount[]>();
  const rows: IdentifiedRow[] = [];
  for await (const credit of iterateCooperatively(credits)) {
    const transferKey = buildTransferKey(credit);
    const dailyCounts = dailyCountsByKey.get(transferKey) ?? [];
    rows.push({ ...credit, transferKey, occurrenceIndex: countOccurrences(credit, dailyCounts) });

    const hasBalance = credit.balancePaise !== null;
    const dailyCount = dailyCounts.find(
      (count) => count.date === credit.date && count.hasBalance === hasBalance,
    );
    if (dailyCount) dailyCount.creditCount += 1;
    else dailyCounts.push({ date: credit.date, hasBalance, creditCount: 1 });
    dailyCountsByKey.set(transferKey, dailyCounts);
  }
  return rows;
}

/** Returns the rows that no earlier statement or callback has stored. */
export async function filterNewRows<Row extends IdentifiedRow>(context: Context, rows: Row[]) {
  const transferKeys = new Set(rows.map(({ transferKey }) => transferKey));
  const query = sql<DailyCount & { key: string }>`
    select key, counts.* from unnest(${[...transferKeys]}::text[]) as key,
    lateral (
      select date, balance_paise is not null as has_balance, count(*) as credit_count
      from bank_credits where transfer_key = key group by date, has_balance
    ) as counts
  `;
  const { rows: dailyCounts } = await runWithoutSequentialScans(context, ({ database }) =>
    query.execute(database),
  );
  const dailyCountsByKey = Map.groupBy(dailyCounts, ({ key }) => key);
  return rows.filter(
    (row) => row.occurrenceIndex >= countOccurrences(row, dailyCountsByKey.get(row.transferKey)),
  );
}
