import type { AuditAction } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import type { Payment } from './get-payment.ts';

export function auditPayment(
  transaction: Transaction,
  operator: Caller,
  action: AuditAction,
  { groupId, userId, reference, amountPaise, reason }: Payment,
): Promise<void> {
  const parameters = { reference, amountPaise, ...(reason !== null && { reason }) };
  return recordAuditEntry(transaction, operator, { action, groupId, userId, parameters });
}
