import {
  CHIT_VALUE_STEP_PAISE,
  MAXIMUM_CAP_BASIS_POINTS,
  MAXIMUM_CHIT_VALUE_PAISE,
  MAXIMUM_MEMBER_COUNT,
  MAXIMUM_REGISTRATION_NUMBER_LENGTH,
  validatePlanTerms,
} from '@chit/domain';

import { useToday } from '../../../api';
import {
  buildAmountRule,
  buildTextRule,
  DATE_RULE,
  formatPercentInput,
  refineRule,
  useValidatedForm,
} from '../../../ui';
import { buildGroupRules } from '../../groups/use-group-form';
import { buildPlanRules, parseTermsInput } from '../../plans/use-plan-form';

const DEFAULT_VALUES = {
  planName: '',
  chitValuePaise: '',
  memberCount: '',
  // No default: a wrong commission would change every past dividend, and no check can detect it.
  commissionBasisPoints: '',
  code: '',
  branchId: '',
  registrationNumber: '',
  startDate: '',
  capBasisPoints: formatPercentInput(MAXIMUM_CAP_BASIS_POINTS),
  foremanMonthNumber: '',
};

/** Bounds the group's fields while the plan's terms are incomplete. */
const WIDEST_TERMS = { commissionBasisPoints: 0, memberCount: MAXIMUM_MEMBER_COUNT };

/** Its messages state the range of an imported group, which is wider than a new plan's. */
const VALUE_RANGE_RULE = buildAmountRule({
  minPaise: CHIT_VALUE_STEP_PAISE,
  maxPaise: MAXIMUM_CHIT_VALUE_PAISE,
});

function buildRules(input: typeof DEFAULT_VALUES, today: string) {
  const terms = parseTermsInput(input, undefined)?.terms;
  const refusal = terms ? validatePlanTerms(terms, { isImported: true }) : null;
  const planRules = buildPlanRules(refusal);

  return {
    planName: planRules.name,
    chitValuePaise:
      refusal === 'PLAN_VALUE_OUT_OF_RANGE' ? VALUE_RANGE_RULE : planRules.chitValuePaise,
    memberCount: planRules.memberCount,
    commissionBasisPoints: planRules.commissionBasisPoints,
    ...buildGroupRules(terms ?? WIDEST_TERMS),
    registrationNumber: buildTextRule({ maxLength: MAXIMUM_REGISTRATION_NUMBER_LENGTH }),
    startDate: refineRule(DATE_RULE, (date) => date <= today, 'errors.GROUP_IMPORT_NOT_STARTED'),
  };
}

export type TermsForm = ReturnType<typeof useTermsForm>;

export function useTermsForm() {
  const today = useToday();
  return useValidatedForm(
    (input: typeof DEFAULT_VALUES) => buildRules(input, today),
    DEFAULT_VALUES,
  );
}
