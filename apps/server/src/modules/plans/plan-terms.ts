import { validatePlanTerms, type PlanTerms } from '@chit/domain';

import { ApiError } from '../../errors/api-error.ts';

export function pickPlanTerms(source: PlanTerms): PlanTerms {
  const { chitValuePaise, memberCount, commissionBasisPoints } = source;
  return { chitValuePaise, memberCount, commissionBasisPoints };
}

export function requireValidPlanTerms(terms: PlanTerms, options?: { isImported: boolean }): void {
  const refusal = validatePlanTerms(terms, options);
  if (refusal !== null) {
    throw new ApiError(refusal, `plan terms ${JSON.stringify(pickPlanTerms(terms))} are invalid`);
  }
}
