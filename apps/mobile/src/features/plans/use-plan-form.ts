import {
  MAXIMUM_COMMISSION_BASIS_POINTS,
  MAXIMUM_MEMBER_COUNT,
  MINIMUM_MEMBER_COUNT,
  normalizeDigits,
  parsePercent,
  parseRupees,
  PLAN_TAGS,
  validatePlanTerms,
  type PlanTermsRefusal,
} from '@chit/domain';
import type Joi from 'joi';

import {
  buildAmountRule,
  buildIntegerRule,
  buildMultiChoiceRule,
  buildOptionalRule,
  formatAmountInput,
  formatPercentInput,
  NAME_RULE,
  PERCENT_RULE,
  refineRule,
  useValidatedForm,
} from '../../ui';
import { FILE_RULE } from '../documents';
import type { Plan } from './queries';

type TermField = 'chitValuePaise' | 'memberCount' | 'commissionBasisPoints';
export type TermsInput = Record<TermField, string>;

const FIELDS_BY_REFUSAL: Record<PlanTermsRefusal, TermField> = {
  PLAN_VALUE_OUT_OF_RANGE: 'chitValuePaise',
  PLAN_VALUE_NOT_WHOLE_THOUSANDS: 'chitValuePaise',
  PLAN_MEMBER_COUNT_OUT_OF_RANGE: 'memberCount',
  PLAN_VALUE_NOT_DIVISIBLE: 'memberCount',
  PLAN_COMMISSION_OUT_OF_RANGE: 'commissionBasisPoints',
};

/** Parses and validates the typed terms. Returns null while one of them is not a number. */
export function parseTermsInput(input: TermsInput, storedPlan: Plan | undefined) {
  const chitValuePaise = parseRupees(input.chitValuePaise);
  const commissionBasisPoints = parsePercent(input.commissionBasisPoints);
  const memberCount = Number(normalizeDigits(input.memberCount));
  if (chitValuePaise === null || commissionBasisPoints === null || !memberCount) return null;

  const terms = { chitValuePaise, memberCount, commissionBasisPoints };
  // An imported plan keeps its value, even below the minimum of a new plan.
  const isImported = chitValuePaise === storedPlan?.chitValuePaise;
  return { terms, refusal: validatePlanTerms(terms, { isImported }) };
}

export function buildPlanRules(refusal: PlanTermsRefusal | null) {
  function addRefusal(field: TermField, rule: Joi.AnySchema<number>) {
    if (refusal === null || FIELDS_BY_REFUSAL[refusal] !== field) return rule;
    return refineRule(rule, () => false, `errors.${refusal}`);
  }

  return {
    name: NAME_RULE,
    chitValuePaise: addRefusal('chitValuePaise', buildAmountRule()),
    memberCount: addRefusal(
      'memberCount',
      buildIntegerRule({ min: MINIMUM_MEMBER_COUNT, max: MAXIMUM_MEMBER_COUNT }),
    ),
    commissionBasisPoints: addRefusal('commissionBasisPoints', PERCENT_RULE),
    tags: buildMultiChoiceRule(PLAN_TAGS),
    byeLawsFileId: buildOptionalRule(FILE_RULE),
    draftAgreementFileId: buildOptionalRule(FILE_RULE),
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;

export function usePlanForm(plan: Plan | undefined) {
  const defaultValues = {
    name: plan?.name ?? '',
    chitValuePaise: plan ? formatAmountInput(plan.chitValuePaise) : '',
    memberCount: String(plan?.memberCount ?? ''),
    commissionBasisPoints: formatPercentInput(
      plan?.commissionBasisPoints ?? MAXIMUM_COMMISSION_BASIS_POINTS,
    ),
    tags: plan?.tags ?? [],
    byeLawsFileId: plan?.byeLawsFileId ?? '',
    draftAgreementFileId: plan?.draftAgreementFileId ?? '',
  };
  return useValidatedForm(
    (input: typeof defaultValues) => buildPlanRules(parseTermsInput(input, plan)?.refusal ?? null),
    defaultValues,
  );
}
