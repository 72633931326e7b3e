import { WORK_QUEUE_TYPES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
} from '../../http/schemas.ts';
import { MonitoredAuction } from '../auctions/operator-schemas.ts';

export type OperatorHomeQuery = Static<typeof OperatorHomeQuery>;
export const OperatorHomeQuery = Type.Object({
  /** A branch's id, or `all`. The default is the branch of the oldest Running group. */
  branch: Type.Optional(Type.Union([Id, Type.Literal('all')])),
});

const WorkQueue = Type.Object({
  type: createEnumSchema(WORK_QUEUE_TYPES),
  count: Type.Integer(),
  oldestAt: createNullableSchema(Instant),
  blockingCount: Type.Optional(Type.Integer()),
  lateCount: Type.Optional(Type.Integer()),
  countsByRequestType: Type.Optional(
    Type.Object({
      Transfer: Type.Integer(),
      PledgeRelease: Type.Integer(),
      NumberChange: Type.Integer(),
    }),
  ),
});

export const OperatorHome = Type.Object({
  today: BusinessDate,
  /** Null when the figures cover every branch. */
  branchId: createNullableSchema(Id),
  setup: Type.Object({
    hasCompany: Type.Boolean(),
    hasBranch: Type.Boolean(),
    hasSecondOperator: Type.Boolean(),
    hasPlan: Type.Boolean(),
    hasGroup: Type.Boolean(),
  }),
  collection: Type.Object({ collectedPaise: Type.Integer(), duePaise: Type.Integer() }),
  queues: Type.Array(WorkQueue),
  auctions: Type.Array(MonitoredAuction),
});
