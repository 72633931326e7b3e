import type { AlertKind } from '@chit/domain';
import type { AlertType } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import type { Group } from '../groups/get-group.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import type { Payment } from './get-payment.ts';

interface AlertDefinition {
  kind: AlertKind;
  screen: 'payment' | 'chit' | 'agreement';
}

const PAYMENT_ALERTS = {
  ticketHeld: { kind: 'Enrolment', screen: 'payment' },
  ticketConfirmed: { kind: 'Enrolment', screen: 'chit' },
  ticketReleased: { kind: 'Enrolment', screen: 'payment' },
  joiningAgreementDue: { kind: 'Agreement', screen: 'agreement' },
  paymentConfirmed: { kind: 'Payment', screen: 'payment' },
  paymentRefundable: { kind: 'Payment', screen: 'payment' },
  paymentExpired: { kind: 'Payment', screen: 'payment' },
  paymentRejected: { kind: 'Payment', screen: 'payment' },
  paymentReversed: { kind: 'Payment', screen: 'payment' },
  instalmentReopened: { kind: 'Payment', screen: 'chit' },
} satisfies Partial<Record<AlertType, AlertDefinition>>;

export type PaymentAlertType = keyof typeof PAYMENT_ALERTS;

/** Alerts the user of `payment`. Operators' screens refetch even when nobody is alerted. */
export async function createPaymentAlerts(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  types: PaymentAlertType[],
): Promise<void> {
  const { userId, membershipId, amountPaise, reason } = payment;
  if (userId === null || types.length === 0) return publishDataChange(transaction, [userId]);

  const { ticketNumber } = await getMembership(transaction, membershipId);
  const parameters = {
    planName: group.planName,
    ticketNumber,
    amountPaise,
    expiresAt: payment.expiresAt.toISOString(),
    ...(reason !== null && { reason }),
  };
  const paths = {
    payment: `/payments/${payment.id}`,
    chit: `/chits/${membershipId}`,
    agreement: `/chits/${membershipId}/agreement`,
  };
  await createAlerts(
    transaction,
    types.map((type) => {
      const { kind, screen } = PAYMENT_ALERTS[type];
      return { userId, kind, type, parameters, path: paths[screen] };
    }),
  );
}
