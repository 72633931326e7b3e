import { addDays, toBusinessDate } from '@chit/domain';
import { issueGroupCertificate } from '@chit/server/modules/certificates/commands.ts';
import type { GroupCertificateInput } from '@chit/server/modules/certificates/schemas.ts';
import { createGroup } from '@chit/server/modules/groups/save-group.ts';
import type { NewGroupInput } from '@chit/server/modules/groups/schemas.ts';
import { createPlan } from '@chit/server/modules/plans/commands.ts';
import type { PlanInput } from '@chit/server/modules/plans/schemas.ts';

import type { TestServer } from '../server/test-server.ts';
import { setUpCompany } from './company.ts';
import { createPdfFile } from './files.ts';
import { createGroupIdentifiers } from './groups.ts';
import { getDefaultOperator } from './users.ts';

export const PLAN_INPUT: PlanInput = {
  name: 'Suvarna',
  chitValuePaise: 5_00_000_00,
  memberCount: 5,
  commissionBasisPoints: 500,
  tags: ['Popular'],
  byeLawsFileId: null,
  draftAgreementFileId: null,
};

export async function createTestPlan(server: TestServer, options: Partial<PlanInput> = {}) {
  const operator = await getDefaultOperator(server);
  return createPlan(server.context, operator, { ...PLAN_INPUT, ...options });
}

/** A Draft group that lacks only its PSO. `input` is the body of an edit that changes nothing. */
export async function createDraftGroup(server: TestServer, options: Partial<NewGroupInput> = {}) {
  const { planId = (await createTestPlan(server)).id, ...groupOptions } = options;
  const { branchId } = await setUpCompany(server);
  const input = {
    ...createGroupIdentifiers(),
    branchId,
    startDate: addDays(toBusinessDate(server.clock.getTime()), 27),
    capBasisPoints: 4000,
    foremanMonthNumber: null,
    ...groupOptions,
  };
  const operator = await getDefaultOperator(server);
  const { id } = await createGroup(server.context, operator, { planId, ...input });
  return { id, planId, input };
}

export async function uploadGroupCertificate(
  server: TestServer,
  groupId: string,
  type: GroupCertificateInput['type'],
) {
  const operator = await getDefaultOperator(server);
  const fileId = await createPdfFile(server, operator, 'Certificate');
  await issueGroupCertificate(server.context, operator, groupId, { type, fileId });
  return fileId;
}
