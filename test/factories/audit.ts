import type { TestServer } from '../server/test-server.ts';

type AuditFilter = Partial<Record<'operatorId' | 'userId' | 'groupId', string>>;

/** Returns the stored audit entries that match every column of `filter`, oldest first. */
export function listAuditEntries(server: TestServer, filter: AuditFilter) {
  return server.database
    .selectFrom('auditEntries')
    .selectAll()
    .where((builder) => builder.and(filter))
    .orderBy('id')
    .execute();
}
