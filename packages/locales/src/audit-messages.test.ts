import { expect, test } from 'vitest';

import { AUDIT_TOPICS, listAuditActions } from './audit-messages.ts';
import { buildCatalog } from './catalog.ts';

test('gives each audit action exactly one topic', () => {
  const declaredActions = Object.keys(buildCatalog('en').auditMessages);

  expect(AUDIT_TOPICS.flatMap(listAuditActions).sort()).toEqual(declaredActions.sort());
});
