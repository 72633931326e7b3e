import { createBranch } from '@chit/server/modules/branches/commands.ts';

import type { TestServer } from '../server/test-server.ts';
import { getDefaultOperator } from './users.ts';

export const COMPANY_SETTINGS = {
  name: 'Sample Chits & Co',
  gstNumber: '33AAACS1234A1ZS',
  gstBasisPoints: 1800,
  upiAddress: 'chits@okhdfcbank',
  upiLimitPaise: 1_00_000_00,
  payeeName: 'Sample Chits & Co',
  accountNumber: '50200012345678',
  ifsc: 'HDFC0000001',
  payoutPeriodDays: 7,
  tollFreeNumber: '18000000000',
  whatsappPhone: '+919000000000',
};

/** Saves the company settings and one branch, unless they exist. */
export async function setUpCompany(server: TestServer) {
  await server.database
    .insertInto('companySettings')
    .values(COMPANY_SETTINGS)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const existingBranch = await server.database
    .selectFrom('branches')
    .select('id')
    .where('name', '=', 'T. Nagar')
    .executeTakeFirst();
  if (existingBranch !== undefined) return { branchId: existingBranch.id };

  const branch = await createBranch(server.context, await getDefaultOperator(server), {
    name: 'T. Nagar',
    city: 'Chennai',
    address: '12, Usman Road, T. Nagar',
    hours: 'Mon to Sat, 10 am to 6 pm',
    latitude: 13.0418,
    longitude: 80.2341,
  });
  return { branchId: branch.id };
}

export async function createSecondBranch(server: TestServer) {
  const { id } = await createBranch(server.context, await getDefaultOperator(server), {
    name: 'Gandhipuram',
    city: 'Coimbatore',
    address: '214, Cross Cut Road, Gandhipuram',
    hours: 'Mon to Sat, 9:30 am to 5:30 pm',
    latitude: 11.0183,
    longitude: 76.9674,
  });
  return { branchId: id };
}
