import { getCurrentMonthNumber } from '../group.ts';
import { calculateGrossInstalment } from '../money/plan-terms.ts';
import type { SuretyType } from '../vocabulary.ts';

export const MAXIMUM_GUARANTOR_COUNT = 3;
export const MAXIMUM_SURETY_DOCUMENT_COUNT = 6;
export const MAXIMUM_SURETY_DESCRIPTION_LENGTH = 500;

/** The types that rest on an asset, which the subscriber must describe. */
export function isAssetSurety(type: string): type is Exclude<SuretyType, 'Guarantors' | 'Pledge'> {
  return type === 'Deposit' || type === 'Gold' || type === 'Property';
}

/** The company's own records are the evidence of a pledged ticket. */
export function requiresSuretyDocument(type: string): boolean {
  return type !== 'Pledge';
}

/** The most that a ticket has yet to pay, which is what its surety secures. */
export function calculateRemainingLiability(
  group: { chitValuePaise: number; memberCount: number; settledMonthCount: number },
  outstandingPaise: number,
): number {
  const laterMonthCount = group.memberCount - getCurrentMonthNumber(group);
  return outstandingPaise + laterMonthCount * calculateGrossInstalment(group);
}
