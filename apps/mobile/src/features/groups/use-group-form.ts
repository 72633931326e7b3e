import {
  isValidCap,
  MAXIMUM_CAP_BASIS_POINTS,
  MAXIMUM_GROUP_CODE_LENGTH,
  MAXIMUM_REGISTRATION_NUMBER_LENGTH,
  type PlanTerms,
} from '@chit/domain';

import {
  buildChoiceRule,
  buildIntegerRule,
  buildOptionalRule,
  buildTextRule,
  DATE_RULE,
  formatDateInput,
  formatPercentInput,
  PERCENT_RULE,
  refineRule,
  useValidatedForm,
} from '../../ui';
import type { Group } from './queries';

export function buildGroupRules({
  commissionBasisPoints,
  memberCount,
}: Omit<PlanTerms, 'chitValuePaise'>) {
  return {
    code: buildTextRule({ maxLength: MAXIMUM_GROUP_CODE_LENGTH }),
    branchId: buildChoiceRule(),
    registrationNumber: buildOptionalRule(
      buildTextRule({ maxLength: MAXIMUM_REGISTRATION_NUMBER_LENGTH }),
    ),
    startDate: DATE_RULE,
    capBasisPoints: refineRule(
      PERCENT_RULE,
      (capBasisPoints) => isValidCap({ commissionBasisPoints, capBasisPoints }),
      'errors.GROUP_CAP_OUT_OF_RANGE',
    ),
    foremanMonthNumber: buildOptionalRule(buildIntegerRule({ min: 1, max: memberCount })),
  };
}

export type GroupInput = Record<keyof ReturnType<typeof buildGroupRules>, string>;

export function useGroupForm(planTerms: PlanTerms, group: Group | undefined) {
  return useValidatedForm(buildGroupRules(planTerms), {
    code: group?.code ?? '',
    branchId: group?.branchId ?? '',
    registrationNumber: group?.registrationNumber ?? '',
    startDate: group ? formatDateInput(group.startDate) : '',
    capBasisPoints: formatPercentInput(group?.capBasisPoints ?? MAXIMUM_CAP_BASIS_POINTS),
    foremanMonthNumber: String(group?.foremanMonthNumber ?? ''),
  });
}
