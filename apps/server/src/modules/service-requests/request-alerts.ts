import type { AlertKind } from '@chit/domain';
import type { AlertType } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import type { ServiceRequest } from './get-request.ts';

interface AlertDefinition {
  addressee: 'userId' | 'recipientId';
  kind: AlertKind;
  screen: 'request' | 'chit' | 'agreement';
}

const REQUEST_ALERTS = {
  transferOffered: { addressee: 'recipientId', kind: 'Enrolment', screen: 'request' },
  transferCancelled: { addressee: 'recipientId', kind: 'Enrolment', screen: 'request' },
  ticketReceived: { addressee: 'recipientId', kind: 'Enrolment', screen: 'chit' },
  joiningAgreementDue: { addressee: 'recipientId', kind: 'Agreement', screen: 'agreement' },
  transferAccepted: { addressee: 'userId', kind: 'Account', screen: 'request' },
  transferDeclined: { addressee: 'userId', kind: 'Account', screen: 'request' },
  ticketTransferred: { addressee: 'userId', kind: 'Account', screen: 'request' },
  pledgeReleased: { addressee: 'userId', kind: 'Account', screen: 'chit' },
  numberChangeRequested: { addressee: 'userId', kind: 'Account', screen: 'request' },
  numberChanged: { addressee: 'userId', kind: 'Account', screen: 'request' },
  serviceRequestRejected: { addressee: 'userId', kind: 'Account', screen: 'request' },
} satisfies Partial<Record<AlertType, AlertDefinition>>;

/** The audit log outlives a deleted account, so a number is reduced to its last four digits. */
export function buildMessageParameters(request: ServiceRequest): Record<string, string | number> {
  const { userName, recipientName, planName, groupCode, ticketNumber } = request;
  const entries = Object.entries({
    userName,
    recipientName,
    planName,
    groupCode,
    ticketNumber,
    phoneLastFour: request.targetPhone?.slice(-4) ?? null,
    reason: request.rejectionReason,
  });
  return Object.fromEntries(
    entries.flatMap(([name, value]) => (value === null ? [] : [[name, value] as const])),
  );
}

/** An alert for a recipient who has not registered is skipped. */
export function createRequestAlerts(
  transaction: Transaction,
  request: ServiceRequest,
  types: (keyof typeof REQUEST_ALERTS)[],
): Promise<void> {
  const paths = {
    request: `/service-requests/${request.id}`,
    chit: `/chits/${request.membershipId}`,
    agreement: `/chits/${request.membershipId}/agreement`,
  };
  const alerts = types.flatMap((type) => {
    const { addressee, kind, screen } = REQUEST_ALERTS[type];
    const userId = request[addressee];
    if (userId === null) return [];
    return {
      userId,
      kind,
      type,
      parameters: buildMessageParameters(request),
      path: paths[screen],
      deduplicationKey: `${type}:${request.id}`,
    };
  });
  return createAlerts(transaction, alerts);
}
