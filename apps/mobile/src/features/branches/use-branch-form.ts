import { formatCoordinates, parseCoordinates } from '@chit/domain';

import { buildParserRule, buildTextRule, NAME_RULE, useValidatedForm } from '../../ui';
import type { Branch } from './queries';

const RULES = {
  name: NAME_RULE,
  city: NAME_RULE,
  address: buildTextRule({ maxLength: 300 }),
  hours: buildTextRule({ maxLength: 100 }),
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
