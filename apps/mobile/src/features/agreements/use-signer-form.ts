import {
  MAXIMUM_NOMINEE_NAME_LENGTH,
  MAXIMUM_NOMINEE_RELATIONSHIP_LENGTH,
  MAXIMUM_POSTAL_ADDRESS_LENGTH,
} from '@chit/domain';

import { buildTextRule, CONSENT_RULE, useValidatedForm } from '../../ui';
import type { SignerDetails } from './queries';

const RULES = {
  address: buildTextRule({ maxLength: MAXIMUM_POSTAL_ADDRESS_LENGTH }),
  nomineeName: buildTextRule({ maxLength: MAXIMUM_NOMINEE_NAME_LENGTH }),
  nomineeRelationship: buildTextRule({ maxLength: MAXIMUM_NOMINEE_RELATIONSHIP_LENGTH }),
  hasConsented: CONSENT_RULE,
};
const BLANK_DETAILS: SignerDetails = { address: '', nomineeName: '', nomineeRelationship: '' };

export type SignerForm = ReturnType<typeof useSignerForm>;

export function useSignerForm(previousDetails: SignerDetails | null) {
  return useValidatedForm(RULES, { ...(previousDetails ?? BLANK_DETAILS), hasConsented: false });
}
