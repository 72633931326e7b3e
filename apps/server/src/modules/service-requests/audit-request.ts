import type { AuditAction } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import type { ServiceRequest } from './get-request.ts';
import { buildMessageParameters } from './request-alerts.ts';

export function auditRequest(
  transaction: Transaction,
  operator: Caller,
  action: AuditAction,
  request: ServiceRequest,
): Promise<void> {
  return recordAuditEntry(transaction, operator, {
    action,
    userId: request.userId,
    groupId: request.groupId ?? undefined,
    parameters: buildMessageParameters(request),
  });
}
