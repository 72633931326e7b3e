import type { AuditAction } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { Caller } from '../../security/caller.ts';

interface AuditEntry {
  action: AuditAction;
  groupId?: string;
  /** The person whom the action concerns. */
  userId?: string | null;
  /** Values for the placeholders of the action's message. Never a PAN or an account number. */
  parameters?: Record<string, string | number>;
}

/** `operator` is null when a server command makes the change. */
export async function recordAuditEntry(
  context: Pick<Context, 'database' | 'clock'>,
  operator: Caller | null,
  { parameters = {}, ...entry }: AuditEntry,
): Promise<void> {
  await context.database
    .insertInto('auditEntries')
    .values({
      ...entry,
      parameters,
      operatorId: operator?.userId,
      createdAt: context.clock.getTime(),
    })
    .execute();
}
