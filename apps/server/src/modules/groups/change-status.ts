import type { AuditAction } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import type { Group } from './get-group.ts';

const AUDIT_ACTIONS = {
  Open: 'groupOpened',
  Running: 'groupStarted',
  Closed: 'groupClosed',
  Cancelled: 'groupCancelled',
} as const satisfies Record<string, AuditAction>;

/** Writes the status with its audit entry. The caller holds the group's lock. */
export async function changeGroupStatus(
  transaction: Transaction,
  operator: Caller,
  group: Group,
  { status, ...auditParameters }: { status: keyof typeof AUDIT_ACTIONS; reason?: string },
): Promise<void> {
  const isFinal = status === 'Closed' || status === 'Cancelled';
  await transaction.database
    .updateTable('groups')
    .set({ status, endedAt: isFinal ? transaction.clock.getTime() : null })
    .where('id', '=', group.id)
    .execute();
  await recordAuditEntry(transaction, operator, {
    action: AUDIT_ACTIONS[status],
    groupId: group.id,
    parameters: { groupCode: group.code, ...auditParameters },
  });
  await publishDataChange(transaction);
}
