import { EXPORT_TYPES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
} from '../../http/schemas.ts';

export const ExportParameters = Type.Object({ exportType: createEnumSchema(EXPORT_TYPES) });

export type ExportQuery = Static<typeof ExportQuery>;
export const ExportQuery = Type.Object({
  branchId: Type.Optional(Id),
  groupId: Type.Optional(Id),
  /** Read by the day book and the GST list. The default is the start of the month of `toDate`. */
  fromDate: Type.Optional(BusinessDate),
  /** The default is today. */
  toDate: Type.Optional(BusinessDate),
});

export const GroupAccount = Type.Object({
  groupCode: Type.String(),
  collectedPaise: Type.Integer(),
  prizesPaidPaise: Type.Integer(),
  refundsPaidPaise: Type.Integer(),
  setOffPaise: Type.Integer(),
  cashHeldPaise: Type.Integer(),
  membershipBalancePaise: Type.Integer(),
  unappliedPaise: Type.Integer(),
  commissionPaise: Type.Integer(),
  gstPaise: Type.Integer(),
  roundingPaise: Type.Integer(),
  /** The sum of the five amounts above. It equals `cashHeldPaise` when the account balances. */
  totalClaimsPaise: Type.Integer(),
  unpaidPrizesPaise: Type.Integer(),
});

export const LedgerCheckResponse = Type.Object({
  latestCheck: createNullableSchema(
    Type.Object({ checkedAt: Instant, violationCount: Type.Integer() }),
  ),
});
