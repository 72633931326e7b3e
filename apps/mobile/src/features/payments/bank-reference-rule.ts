import { parseBankReference } from '@chit/domain';

import { buildParserRule } from '../../ui';

export const BANK_REFERENCE_RULE = buildParserRule(
  parseBankReference,
  'errors.BANK_REFERENCE_INVALID',
);
