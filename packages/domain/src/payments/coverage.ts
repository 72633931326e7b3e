import { allocatePayments } from './instalment.ts';

/** The instalments that one payment settles. The months are null when it is wholly an excess. */
export type Coverage = {
  firstMonthNumber: number | null;
  lastMonthNumber: number | null;
  /** The part of the first instalment that other payments cover. */
  paidEarlierPaise: number;
};

type OpenInstalment = { monthNumber: number; paidPaise: number; outstandingPaise: number };

/** `instalments` are oldest first. `precedingPaise` is unconfirmed money that is applied first. */
export function calculateCoverage(
  instalments: readonly OpenInstalment[],
  amountPaise: number,
  precedingPaise = 0,
): Coverage {
  const outstandingAmounts = instalments.map(({ outstandingPaise }) => outstandingPaise);
  const allocationsBefore = allocatePayments(precedingPaise, outstandingAmounts);
  const allocationsAfter = allocatePayments(precedingPaise + amountPaise, outstandingAmounts);
  const coveredInstalments = instalments
    .map(({ monthNumber, paidPaise }, index) => ({
      monthNumber,
      paidEarlierPaise: paidPaise + (allocationsBefore[index] ?? 0),
    }))
    .filter((_, index) => allocationsAfter[index] !== allocationsBefore[index]);
  return {
    firstMonthNumber: coveredInstalments[0]?.monthNumber ?? null,
    lastMonthNumber: coveredInstalments.at(-1)?.monthNumber ?? null,
    paidEarlierPaise: coveredInstalments[0]?.paidEarlierPaise ?? 0,
  };
}
