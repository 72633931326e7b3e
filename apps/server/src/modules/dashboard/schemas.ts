import { Type } from 'typebox';

import { createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { Alert } from '../alerts/schemas.ts';
import { AuctionSummary } from '../auctions/schemas.ts';
import { ChitReference, NextInstalment } from '../chits/schemas.ts';
import { PaymentSummary } from '../payments/schemas.ts';

const ChitInstalment = Type.Object({
  ...ChitReference.properties,
  ...NextInstalment.properties,
  removalNoticeAt: createNullableSchema(Instant),
});

export const Dashboard = Type.Object({
  membershipIds: Type.Array(Id),
  totals: Type.Object({
    savingsPaise: Type.Integer(),
    investedPaise: Type.Integer(),
    dividendEarnedPaise: Type.Integer(),
  }),
  duePayments: Type.Array(ChitInstalment),
  pendingPayments: Type.Array(PaymentSummary),
  activePayments: Type.Array(ChitInstalment),
  chitsAwaitingAgreement: Type.Array(ChitReference),
  chitsAwaitingSurety: Type.Array(ChitReference),
  enrolmentAlerts: Type.Array(Alert),
  unreadAlertCount: Type.Integer(),
  nextAuction: createNullableSchema(AuctionSummary),
});
