import { getPayableInstalment } from '@chit/domain';

import type { InstalmentQuote } from './queries';

export type CurrentDues = ReturnType<typeof getCurrentDues>;

/** The part of a quote that is asked for today. After an auction, a quote also has next month's. */
export function getCurrentDues(
  { instalments, unconfirmedPaise }: Pick<InstalmentQuote, 'instalments' | 'unconfirmedPaise'>,
  today: string,
) {
  const openInstalments = instalments.map((instalment) => ({
    ...instalment,
    outstandingPaise: instalment.netPaise - instalment.paidPaise,
  }));
  const payable = getPayableInstalment({ instalments: openInstalments, unconfirmedPaise }, today);
  if (payable === null) return { amountPaise: 0, dueDate: null, instalments: [] };
  return {
    amountPaise: payable.amountPaise,
    dueDate: payable.dueDate,
    instalments: instalments.filter(({ monthNumber }) => monthNumber <= payable.lastMonthNumber),
  };
}
