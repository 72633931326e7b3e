import {
  GROUP_REQUIREMENT_TYPES,
  GROUP_STATUSES,
  MAXIMUM_GROUP_CODE_LENGTH,
  MAXIMUM_REGISTRATION_NUMBER_LENGTH,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Id,
  Instant,
  RuleCheckedInteger,
} from '../../http/schemas.ts';
import { OperatorCertificate } from '../certificates/schemas.ts';
import { PLAN_TERMS_PROPERTIES } from '../plans/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';
import { RosterEntry } from './ticket-schemas.ts';

export type GroupInput = Static<typeof GroupInput>;
export const GroupInput = Type.Object({
  code: createTextSchema(MAXIMUM_GROUP_CODE_LENGTH),
  branchId: Id,
  registrationNumber: createNullableSchema(createTextSchema(MAXIMUM_REGISTRATION_NUMBER_LENGTH)),
  startDate: BusinessDate,
  capBasisPoints: RuleCheckedInteger,
  foremanMonthNumber: createNullableSchema(RuleCheckedInteger),
});

export type NewGroupInput = Static<typeof NewGroupInput>;
export const NewGroupInput = Type.Object({ planId: Id, ...GroupInput.properties });

export type GroupListQuery = Static<typeof GroupListQuery>;
export const GroupListQuery = Type.Object({
  ...QueueQuery.properties,
  status: Type.Optional(createEnumSchema(GROUP_STATUSES)),
});

/** The fields that every view of a group shows, a subscriber's included. */
export const GROUP_PROPERTIES = {
  id: Id,
  code: Type.String(),
  planName: Type.String(),
  branchName: Type.String(),
  status: createEnumSchema(GROUP_STATUSES),
  startDate: BusinessDate,
  settledMonthCount: Type.Integer(),
  ...PLAN_TERMS_PROPERTIES,
};

export const GroupPage = createPageSchema(
  Type.Object({
    ...GROUP_PROPERTIES,
    vacantTicketCount: Type.Integer(),
    overdueTicketCount: Type.Integer(),
  }),
);

export const GroupDetail = Type.Object({
  ...GROUP_PROPERTIES,
  ...NewGroupInput.properties,
  endedAt: createNullableSchema(Instant),
  hasPlanDocuments: Type.Boolean(),
  requirements: Type.Array(
    Type.Object({ type: createEnumSchema(GROUP_REQUIREMENT_TYPES), isMet: Type.Boolean() }),
  ),
  certificates: Type.Array(OperatorCertificate),
  roster: Type.Array(RosterEntry),
});
