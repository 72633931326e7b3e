import { addDays, toBusinessDate, type PlanTag } from '@chit/domain';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { getGroup } from '@chit/server/modules/groups/get-group.ts';
import { createTickets } from '@chit/server/modules/memberships/create-tickets.ts';

import type { TestServer } from '../server/test-server.ts';
import { setUpCompany } from './company.ts';
import { createPdfFile } from './files.ts';
import { getDefaultOperator } from './users.ts';

export interface GroupOptions {
  planName?: string;
  code?: string;
  tags?: PlanTag[];
  branchId?: string;
  chitValuePaise?: number;
  memberCount?: number;
  commissionBasisPoints?: number;
  capBasisPoints?: number;
  foremanMonthNumber?: number;
  startDate?: string;
}

let groupCount = 0;

/** Returns a code and a registration number that no other group of this process has. */
export function createGroupIdentifiers() {
  groupCount += 1;
  return { code: `SV-${groupCount + 100}`, registrationNumber: `TN/CHN/${groupCount + 400}/2026` };
}

/** An Open group of a new plan, with its certificates. By default: ₹5 lakh, 5 tickets, 5%. */
export async function createOpenGroup(server: TestServer, options: GroupOptions = {}) {
  const { planName = 'Suvarna', tags = ['Popular'], ...groupOptions } = options;
  const { chitValuePaise = 5_00_000_00, memberCount = 5, commissionBasisPoints = 500 } = options;
  const terms = { chitValuePaise, memberCount, commissionBasisPoints };
  const { branchId } = await setUpCompany(server);
  const operator = await getDefaultOperator(server);
  const now = server.clock.getTime();

  const documentId = await createPdfFile(server, operator, 'PlanDocument');
  const plan = await server.database
    .insertInto('plans')
    .values({
      ...terms,
      name: planName,
      tags,
      byeLawsFileId: documentId,
      draftAgreementFileId: documentId,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const { id: groupId } = await server.database
    .insertInto('groups')
    .values({
      ...terms,
      ...createGroupIdentifiers(),
      planId: plan.id,
      branchId,
      status: 'Open',
      startDate: addDays(toBusinessDate(now), 27),
      capBasisPoints: 4000,
      createdAt: now,
      ...groupOptions,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const fileId = await createPdfFile(server, operator, 'Certificate');
  await server.database
    .insertInto('certificates')
    .values(
      (['PSO', 'FDR', 'CC'] as const).map((type) => ({ groupId, type, fileId, issuedAt: now })),
    )
    .execute();

  const group = await getGroup(server.context, groupId);
  await runInTransaction(server.context, (transaction) => createTickets(transaction, group));
  return group;
}

export function listMemberships(server: TestServer, groupId: string) {
  return server.database
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('removedAt', 'is', null)
    .orderBy('ticketNumber')
    .execute();
}

/** Writes `columns` directly, without the checks and side effects of the command that sets them. */
export async function updateMembership(server: TestServer, membershipId: string, columns: object) {
  await server.database
    .updateTable('memberships')
    .set(columns)
    .where('id', '=', membershipId)
    .execute();
}
