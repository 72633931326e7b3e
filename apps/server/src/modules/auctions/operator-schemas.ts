import { GROUP_STATUSES, MAXIMUM_MEMBER_COUNT, TIMER_RESET_MS } from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Reason,
} from '../../http/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';
import { PastResult } from '../settlements/schemas.ts';
import { MONITOR_FILTERS } from './operator-queries.ts';
import { AuctionSummary, Ineligibility } from './schemas.ts';

const MINIMUM_DURATION_SECONDS = TIMER_RESET_MS / 1000;
const MAXIMUM_DURATION_SECONDS = 3600;

/** The pattern excludes the leap second, which the format allows and `Date` cannot parse. */
const StartTime = Type.String({ format: 'date-time', maxLength: 40, pattern: '^20.{14}:[0-5]' });

export const ScheduleInput = Type.Object({
  auctions: Type.Array(
    Type.Object({
      monthNumber: Type.Integer({ minimum: 1, maximum: MAXIMUM_MEMBER_COUNT }),
      startsAt: StartTime,
    }),
    { minItems: 1, maxItems: MAXIMUM_MEMBER_COUNT },
  ),
  durationSeconds: Type.Optional(
    Type.Integer({ minimum: MINIMUM_DURATION_SECONDS, maximum: MAXIMUM_DURATION_SECONDS }),
  ),
});

export const RescheduleInput = Type.Object({ startsAt: StartTime, reason: Reason });

export const MonitorQuery = Type.Object({
  ...QueueQuery.properties,
  filter: createEnumSchema(MONITOR_FILTERS),
});

export const MonitoredAuction = Type.Object({
  ...AuctionSummary.properties,
  presentCount: Type.Integer(),
  eligibleCount: Type.Integer(),
});

export const MonitorPage = createPageSchema(MonitoredAuction);

export const MonitorCounts = Type.Object({
  liveCount: Type.Integer(),
  suspendedCount: Type.Integer(),
  unscheduledGroupCount: Type.Integer(),
});

const ScheduledGroup = Type.Object({
  id: Id,
  code: Type.String(),
  planName: Type.String(),
  status: createEnumSchema(GROUP_STATUSES),
  startDate: BusinessDate,
  chitValuePaise: Type.Integer(),
  memberCount: Type.Integer(),
  settledMonthCount: Type.Integer(),
  foremanMonthNumber: createNullableSchema(Type.Integer()),
});

export const UnscheduledGroupPage = createPageSchema(
  Type.Object({ ...ScheduledGroup.properties, monthNumber: Type.Integer() }),
);

export const GroupSchedule = Type.Object({
  group: ScheduledGroup,
  auctions: Type.Array(MonitoredAuction),
  pastResults: Type.Array(PastResult),
});

export const AuctionTicketList = Type.Object({
  items: Type.Array(
    Type.Object({
      membershipId: Id,
      ticketNumber: Type.Integer(),
      name: createNullableSchema(Type.String()),
      ineligibility: Ineligibility,
    }),
  ),
});
