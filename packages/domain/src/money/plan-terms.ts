import { applyBasisPoints } from './paise.ts';

export const MINIMUM_CHIT_VALUE_PAISE = 2_00_000_00;
export const MAXIMUM_CHIT_VALUE_PAISE = 1_00_00_000_00;
export const CHIT_VALUE_STEP_PAISE = 1_000_00;
export const MINIMUM_MEMBER_COUNT = 2;
export const MAXIMUM_MEMBER_COUNT = 120;
export const MAXIMUM_COMMISSION_BASIS_POINTS = 500;
export const MAXIMUM_CAP_BASIS_POINTS = 4000;

/** A chit runs for as many months as it has members. */
export type PlanTerms = {
  chitValuePaise: number;
  memberCount: number;
  commissionBasisPoints: number;
};

export type PlanTermsRefusal =
  | 'PLAN_VALUE_OUT_OF_RANGE'
  | 'PLAN_VALUE_NOT_WHOLE_THOUSANDS'
  | 'PLAN_MEMBER_COUNT_OUT_OF_RANGE'
  | 'PLAN_VALUE_NOT_DIVISIBLE'
  | 'PLAN_COMMISSION_OUT_OF_RANGE';

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** An imported group may have a smaller value than a new plan. */
export function validatePlanTerms(
  { chitValuePaise, memberCount, commissionBasisPoints }: PlanTerms,
  { isImported = false }: { isImported?: boolean } = {},
): PlanTermsRefusal | null {
  const minimumValuePaise = isImported ? CHIT_VALUE_STEP_PAISE : MINIMUM_CHIT_VALUE_PAISE;
  if (!isIntegerInRange(chitValuePaise, minimumValuePaise, MAXIMUM_CHIT_VALUE_PAISE)) {
    return 'PLAN_VALUE_OUT_OF_RANGE';
  }
  if (chitValuePaise % CHIT_VALUE_STEP_PAISE !== 0) return 'PLAN_VALUE_NOT_WHOLE_THOUSANDS';
  if (!isIntegerInRange(memberCount, MINIMUM_MEMBER_COUNT, MAXIMUM_MEMBER_COUNT)) {
    return 'PLAN_MEMBER_COUNT_OUT_OF_RANGE';
  }
  if (chitValuePaise % memberCount !== 0) return 'PLAN_VALUE_NOT_DIVISIBLE';
  if (!isIntegerInRange(commissionBasisPoints, 0, MAXIMUM_COMMISSION_BASIS_POINTS)) {
    return 'PLAN_COMMISSION_OUT_OF_RANGE';
  }
  return null;
}

/** The cap must exceed the commission, or no bid could be valid. */
export function isValidCap(terms: {
  commissionBasisPoints: number;
  capBasisPoints: number;
}): boolean {
  return isIntegerInRange(
    terms.capBasisPoints,
    terms.commissionBasisPoints + 1,
    MAXIMUM_CAP_BASIS_POINTS,
  );
}

/** Validates the terms that a group adds to its plan's. */
export function validateGroupTerms(
  terms: PlanTerms & { capBasisPoints: number; foremanMonthNumber: number | null },
): 'GROUP_CAP_OUT_OF_RANGE' | 'GROUP_FOREMAN_MONTH_OUT_OF_RANGE' | null {
  if (!isValidCap(terms)) return 'GROUP_CAP_OUT_OF_RANGE';
  const { foremanMonthNumber, memberCount } = terms;
  if (foremanMonthNumber !== null && !isIntegerInRange(foremanMonthNumber, 1, memberCount)) {
    return 'GROUP_FOREMAN_MONTH_OUT_OF_RANGE';
  }
  return null;
}

export function calculateCommission(terms: Omit<PlanTerms, 'memberCount'>): number {
  return applyBasisPoints(terms.chitValuePaise, terms.commissionBasisPoints);
}

export function calculateGrossInstalment({
  chitValuePaise,
  memberCount,
}: Omit<PlanTerms, 'commissionBasisPoints'>): number {
  if (chitValuePaise % memberCount !== 0) {
    throw new RangeError(
      `chitValuePaise (${chitValuePaise}) must be divisible by memberCount (${memberCount})`,
    );
  }
  return chitValuePaise / memberCount;
}
