import { parseBankReference, parseUpiAddress, toBusinessDate } from '@chit/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';

import { ApiError } from '../../../errors/api-error.ts';
import { PositivePaise, TypedIdentifier } from '../../../http/schemas.ts';
import type { Transfer } from '../get-credit.ts';
import { MAXIMUM_NARRATION_LENGTH } from '../statement/transaction-rows.ts';

export interface GatewayTransfer extends Transfer {
  gatewayPaymentId: string;
}

const MAXIMUM_TIMESTAMP_SECONDS = Date.UTC(2099, 0) / 1000;

/** `payment.failed` changes nothing: it can precede or follow the capture of the same payment. */
const CreditEvent = Type.Object({
  event: Type.Enum(['payment.captured', 'virtual_account.credited']),
});

const OptionalText = Type.Optional(Type.Union([Type.String(), Type.Null()]));

const PaymentEntity = Type.Object({
  id: TypedIdentifier,
  amount: PositivePaise,
  currency: Type.String(),
  description: OptionalText,
  vpa: OptionalText,
  // An object, an empty array or null.
  notes: Type.Optional(Type.Unknown()),
  acquirer_data: Type.Optional(Type.Union([Type.Object({ rrn: OptionalText }), Type.Null()])),
});

const CreditCallback = Type.Object({
  created_at: Type.Integer({ minimum: 0, maximum: MAXIMUM_TIMESTAMP_SECONDS }),
  payload: Type.Object({
    payment: Type.Object({ entity: PaymentEntity }),
    upi_transfer: Type.Optional(
      Type.Object({ entity: Type.Object({ rrn: OptionalText, payer_vpa: OptionalText }) }),
    ),
    bank_transfer: Type.Optional(
      Type.Object({ entity: Type.Object({ bank_reference: OptionalText }) }),
    ),
  }),
});

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('INVALID_REQUEST', 'the callback body is not valid JSON');
  }
}

/** Joins the distinct texts among `parts`, without the characters that PostgreSQL rejects. */
export function buildNarration(parts: unknown[]): string {
  const texts = new Set(parts.filter((part) => typeof part === 'string' && part !== ''));
  return [...texts]
    .join(' / ')
    .replaceAll(/\p{Cc}/gu, ' ')
    .slice(0, MAXIMUM_NARRATION_LENGTH)
    .toWellFormed();
}

/** Returns null for a Razorpay event that credits no rupees. */
export function parseCallback(body: Buffer): GatewayTransfer | null {
  const callback = parseJson(body);
  if (!Value.Check(CreditEvent, callback)) return null;
  const { event } = callback;
  if (!Value.Check(CreditCallback, callback)) {
    throw new ApiError('INVALID_REQUEST', `${event} needs created_at and a valid payment entity`);
  }
  const { payload } = callback;
  const payment = payload.payment.entity;
  if (payment.currency !== 'INR') return null;

  const upiTransfer = payload.upi_transfer?.entity;
  const bankTransfer = payload.bank_transfer?.entity;
  const bankReference = parseBankReference(
    upiTransfer?.rrn ?? bankTransfer?.bank_reference ?? payment.acquirer_data?.rrn ?? '',
  );
  const payerUpiAddress = parseUpiAddress(upiTransfer?.payer_vpa ?? payment.vpa ?? '');
  const notes: unknown[] = payment.notes instanceof Object ? Object.values(payment.notes) : [];
  return {
    gatewayPaymentId: payment.id,
    date: toBusinessDate(new Date(callback.created_at * 1000)),
    amountPaise: payment.amount,
    bankReferences: bankReference === null ? [] : [bankReference],
    narration: buildNarration([payment.description, ...notes, payerUpiAddress]),
    payerUpiAddress,
    chequeNumber: null,
    balancePaise: null,
  };
}
