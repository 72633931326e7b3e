import {
  AUCTION_STATES,
  BID_INELIGIBILITIES,
  MEMBERSHIP_STATUSES,
  SUSPENSION_CAUSES,
} from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { MonthResult, PastResult } from '../settlements/schemas.ts';
import { AuctionResult } from './event-schemas.ts';
import { AUCTION_FILTERS } from './summaries.ts';

export const AuctionParameters = Type.Object({ auctionId: Id });

export const Ineligibility = createNullableSchema(createEnumSchema(BID_INELIGIBILITIES));

export const AuctionSummary = Type.Object({
  id: Id,
  groupId: Id,
  groupCode: Type.String(),
  planName: Type.String(),
  chitValuePaise: Type.Integer(),
  memberCount: Type.Integer(),
  monthNumber: Type.Integer(),
  state: createEnumSchema(AUCTION_STATES),
  suspensionCause: createNullableSchema(createEnumSchema(SUSPENSION_CAUSES)),
  startsAt: Instant,
  endsAt: Instant,
  bidCount: Type.Integer(),
  topDiscountPaise: createNullableSchema(Type.Integer()),
  result: createNullableSchema(MonthResult),
});

const OwnTicket = Type.Object({
  membershipId: Id,
  ticketNumber: Type.Integer(),
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  ineligibility: Ineligibility,
  overduePaise: Type.Integer(),
  willBeOverdue: Type.Boolean({ description: 'Overdue at the start, unless it is paid by then.' }),
  hasPendingPayment: Type.Boolean(),
});

const OwnAdvanceBid = Type.Object({
  membershipId: Id,
  ticketNumber: Type.Integer(),
  maximumDiscountPaise: Type.Integer(),
  isEnteredByOperator: Type.Boolean(),
});

const OwnAuction = Type.Object({
  ...AuctionSummary.properties,
  tickets: Type.Array(OwnTicket),
  advanceBid: createNullableSchema(OwnAdvanceBid),
});

export const AuctionListQuery = Type.Object({
  ...PAGE_PARAMETERS,
  filter: createEnumSchema(AUCTION_FILTERS),
});

export const AuctionPage = createPageSchema(OwnAuction);

export const AuctionRoom = Type.Object({
  ...OwnAuction.properties,
  commissionBasisPoints: Type.Integer(),
  capBasisPoints: Type.Integer(),
  gstBasisPoints: Type.Integer(),
  limits: Type.Object({ commissionPaise: Type.Integer(), capPaise: Type.Integer() }),
  durationSeconds: Type.Integer(),
  resetCount: Type.Integer(),
  topTicketNumbers: Type.Array(Type.Integer()),
  lastSequence: Type.Integer(),
  seedHash: Type.String(),
  presentCount: Type.Integer(),
  serverTime: Instant,
  pastResults: Type.Array(PastResult),
  result: createNullableSchema(AuctionResult),
});
