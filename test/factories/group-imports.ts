import { addDays, addMonths, toBusinessDate } from '@chit/domain';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import { importGroup } from '@chit/server/modules/group-imports/import-group.ts';
import { readGroupImport } from '@chit/server/modules/group-imports/read-import.ts';
import type { ImportTerms } from '@chit/server/modules/group-imports/schemas.ts';

import type { TestServer } from '../server/test-server.ts';
import { buildTextFile, readFixture } from '../spreadsheets/files.ts';
import { setUpCompany } from './company.ts';
import { listMemberships } from './groups.ts';
import { getDefaultOperator } from './users.ts';

type ImportOptions = Partial<ImportTerms> & { sheet?: Buffer };

let importCount = 0;

export function readRunningGroupSheet() {
  return readFixture('running-group.csv');
}

export function buildGroupSheet(...rows: string[]) {
  return buildTextFile(
    'Ticket No,Name,Mobile,Prized Month,Discount,Prize Paid,Total Paid',
    ...rows,
  );
}

/** Uploads a sheet as the default operator. By default running-group.csv, with month 7 due soon. */
export async function createImportInput(server: TestServer, options: ImportOptions = {}) {
  const { sheet = readRunningGroupSheet(), ...overrides } = options;
  importCount += 1;
  const terms: ImportTerms = {
    planName: 'Vyapar',
    chitValuePaise: 10_00_000_00,
    memberCount: 20,
    commissionBasisPoints: 400,
    capBasisPoints: 4000,
    foremanMonthNumber: 2,
    code: `VY-${importCount}`,
    registrationNumber: `TN/CHN/${importCount}/2025`,
    startDate: addMonths(addDays(toBusinessDate(server.clock.getTime()), 6), -6),
    ...(await setUpCompany(server)),
    ...overrides,
  };
  const file = await storeFile(server.context, await getDefaultOperator(server), {
    purpose: 'Spreadsheet',
    contentType: 'application/octet-stream',
    bytes: sheet,
  });
  return { terms, fileId: file.id };
}

export async function createImportedGroup(server: TestServer, options: ImportOptions = {}) {
  const operator = await getDefaultOperator(server);
  const input = await createImportInput(server, options);
  const groupImport = await readGroupImport(server.context, operator, input);
  const { id } = await importGroup(server.context, operator, groupImport);
  return { id, ...input.terms, memberships: await listMemberships(server, id) };
}

/**
 * Imports a ₹3 lakh group of three after its first month. One holder has ticket 1, which is SB, and
 * ticket 2; each owes ₹90,000. Ticket 3 is vacant.
 */
export async function createImportedHolder(
  server: TestServer,
  { name = 'Saroja Devi', phone }: { name?: string; phone: string },
) {
  const group = await createImportedGroup(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 3,
    foremanMonthNumber: null,
    startDate: addMonths(toBusinessDate(server.clock.getTime()), -1),
    sheet: buildGroupSheet(
      `1,${name},${phone},1,42000,No,100000`,
      `2,${name},${phone},,,,100000`,
      '3,,,,,,',
    ),
  });
  const [prizedTicket, unprizedTicket] = group.memberships;
  return { userId: prizedTicket.userId, phone, group, prizedTicket, unprizedTicket };
}
