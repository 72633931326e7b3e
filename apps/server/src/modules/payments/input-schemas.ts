import { COUNTER_PAYMENT_METHODS, ONLINE_PAYMENT_METHODS, PAYER_TYPES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { PAGE_PARAMETERS } from '../../http/pagination.ts';
import {
  createEnumSchema,
  Id,
  Name,
  PositivePaise,
  SearchText,
  TypedIdentifier,
} from '../../http/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';

export const PaymentParameters = Type.Object({ paymentId: Id });

export const AttemptInput = Type.Object({ method: createEnumSchema(ONLINE_PAYMENT_METHODS) });
export const BankReferenceInput = Type.Object({ bankReference: TypedIdentifier });

export type PaymentInput = Static<typeof PaymentInput>;
export const PaymentInput = Type.Object({ ...AttemptInput.properties, amountPaise: PositivePaise });

export type ReceivedPaymentInput = Static<typeof ReceivedPaymentInput>;
export const ReceivedPaymentInput = Type.Object(
  {
    method: createEnumSchema(COUNTER_PAYMENT_METHODS),
    amountPaise: PositivePaise,
    bankReference: Type.Optional(TypedIdentifier),
    chequeNumber: Type.Optional(TypedIdentifier),
    chequeBankName: Type.Optional(Name),
  },
  { description: 'Upi and BankTransfer need bankReference. Cheque needs both cheque fields.' },
);

export type CounterPaymentInput = Static<typeof CounterPaymentInput>;
export const CounterPaymentInput = Type.Object({
  ...ReceivedPaymentInput.properties,
  payerType: Type.Optional(createEnumSchema(PAYER_TYPES)),
  guarantorName: Type.Optional(Name),
});

export const PaymentListQuery = Type.Object({
  ...PAGE_PARAMETERS,
  membershipId: Type.Optional(Id),
});

export type PaymentQueueQuery = Static<typeof PaymentQueueQuery>;
export const PaymentQueueQuery = Type.Object({
  ...QueueQuery.properties,
  state: Type.Optional(createEnumSchema(['Unconfirmed', 'Confirmed', 'Failed', 'Reversed'])),
});

export type TicketSearchQuery = Static<typeof TicketSearchQuery>;
export const TicketSearchQuery = Type.Object({ ...PAGE_PARAMETERS, search: SearchText });
