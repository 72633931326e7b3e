import { PLAN_TAGS } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, PositivePaise } from '../../http/schemas.ts';
import { GROUP_PROPERTIES } from '../groups/schemas.ts';
import { InstalmentAmounts } from '../payments/schemas.ts';
import { PLAN_DOCUMENT_PROPERTIES } from '../plans/schemas.ts';

export type OfferListQuery = Static<typeof OfferListQuery>;
export const OfferListQuery = Type.Object({
  ...PAGE_PARAMETERS,
  tag: Type.Optional(createEnumSchema(PLAN_TAGS)),
  minimumValuePaise: Type.Optional(PositivePaise),
  maximumValuePaise: Type.Optional(PositivePaise),
});

const OFFER_PROPERTIES = { ...GROUP_PROPERTIES, availableTicketCount: Type.Integer() };

/** Null when there is no auction history. */
const DividendEstimate = createNullableSchema(
  Type.Object({
    totalDividendPaise: Type.Integer(),
    monthlyDividendPaise: Type.Integer(),
    auctionCount: Type.Integer(),
  }),
);

const ACTIVITY_PROPERTIES = {
  subscriberCount: Type.Integer(),
  lastDiscountPaise: createNullableSchema(Type.Integer()),
  currentDiscountPaise: createNullableSchema(Type.Integer()),
  /** The instalments that joining pays. Empty when no ticket is available. */
  arrears: Type.Array(InstalmentAmounts),
};

export const OfferPage = createPageSchema(
  Type.Object({ ...OFFER_PROPERTIES, estimate: DividendEstimate }),
);

export const OfferDetail = Type.Object({
  ...OFFER_PROPERTIES,
  ...ACTIVITY_PROPERTIES,
  ...PLAN_DOCUMENT_PROPERTIES,
  registrationNumber: createNullableSchema(Type.String()),
  branchCity: Type.String(),
  capBasisPoints: Type.Integer(),
  foremanMonthNumber: createNullableSchema(Type.Integer()),
  estimate: DividendEstimate,
});

export const VacancyPage = createPageSchema(
  Type.Object({ ...OFFER_PROPERTIES, ...ACTIVITY_PROPERTIES }),
);

export const VacancyCount = Type.Object({ ticketCount: Type.Integer() });
