import { MonthProgress } from '../../ui';
import type { ChitSummary } from './queries';

export function ChitProgress({ chit }: { chit: ChitSummary }) {
  if (chit.endedAt !== null) return null;

  return (
    <MonthProgress
      monthCount={chit.memberCount}
      currentMonth={chit.phase === 'Running' ? chit.currentMonthNumber : 0}
      paidCount={chit.paidCount}
      overdueCount={chit.overdueCount}
      pendingCount={chit.pendingCount}
    />
  );
}
