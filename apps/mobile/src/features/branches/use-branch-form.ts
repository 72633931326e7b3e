import {
  formatCoordinates,
  MAXIMUM_BRANCH_HOURS_LENGTH,
  MAXIMUM_POSTAL_ADDRESS_LENGTH,
  parseCoordinates,
} from '@chit/domain';

import { buildParserRule, buildTextRule, NAME_RULE, useValidatedForm } from '../../ui';
import type { Branch } from './queries';

const RULES = {
  name: NAME_RULE,
  city: NAME_RULE,
  address: buildTextRule({ maxLength: MAXIMUM_POSTAL_ADDRESS_LENGTH }),
  hours: buildTextRule({ maxLength: MAXIMUM_BRANCH_HOURS_LENGTH }),
  coordinates: buildParserRule(parseCoordinates, 'branches.location.invalid'),
};

export type BranchForm = ReturnType<typeof useBranchForm>;

export function useBranchForm(branch: Branch | undefined) {
  return useValidatedForm(RULES, {
    name: branch?.name ?? '',
    city: branch?.city ?? '',
    address: branch?.address ?? '',
    hours: branch?.hours ?? '',
    coordinates: branch ? formatCoordinates(branch) : '',
  });
}
