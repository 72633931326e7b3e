import type { AlertKind } from '@chit/domain';
import type { AlertType, AuditAction } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import type { Group } from '../groups/get-group.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import type { Membership } from './get-membership.ts';

interface TicketAction {
  /** The key of both the audit message and the alert. */
  type: AlertType & AuditAction;
  kind: AlertKind;
  group: Group;
  membership: Pick<Membership, 'id' | 'ticketNumber' | 'userId'>;
  /** Both messages also receive `groupCode` and `ticketNumber`. */
  parameters?: Record<string, string | number>;
  /** The route that the alert opens: Chit detail by default. */
  path?: string;
}

/** Audits an operator's action on a ticket, and alerts its holder unless he is the foreman. */
export async function reportTicketAction(
  transaction: Transaction,
  operator: Caller,
  action: TicketAction,
): Promise<void> {
  const { type, kind, group, membership, path = `/chits/${membership.id}` } = action;
  const { userId, ticketNumber } = membership;
  const parameters = { ...action.parameters, groupCode: group.code, ticketNumber };
  await recordAuditEntry(transaction, operator, {
    action: type,
    groupId: group.id,
    userId,
    parameters,
  });
  if (userId === null) {
    await publishDataChange(transaction);
  } else {
    await createAlerts(transaction, [{ userId, kind, type, parameters, path }]);
  }
}
