import { MonthProgress } from '../../ui';
import type { ChitSummary } from './queries';

export function ChitProgress({ chit }: { chit: ChitSummary }) {
  return (
    <MonthProgress
      monthCount={chit.memberCount}
      currentMonth={chit.phase === 'Running' ? chit.currentMonthNumber : chit.paidCount}
      paidCount={chit.paidCount}
      overdueCount={chit.overdueCount}
      pendingCount={chit.pendingCount}
    />
  );
}
