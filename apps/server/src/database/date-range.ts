import { addDays, toInstant, type DateRange } from '@chit/domain';
import { sql } from 'kysely';

/** A condition that an index can serve: the instant in `column` is on a business date of the range. */
export function buildDateRangeCondition(column: string, { fromDate, toDate }: DateRange) {
  const startsAt = toInstant(fromDate, '00:00');
  const endsAt = toInstant(addDays(toDate, 1), '00:00');
  return sql<boolean>`${sql.ref(column)} >= ${startsAt} and ${sql.ref(column)} < ${endsAt}`;
}
