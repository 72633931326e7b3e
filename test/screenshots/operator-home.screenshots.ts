import { toInstant } from '@chit/domain';

import {
  createLiveAuction,
  readEvents,
  scheduleAuction,
  submitBid,
} from '../factories/auctions.ts';
import { createSecondBranch, setUpCompany } from '../factories/company.ts';
import { createOpenGroup } from '../factories/groups.ts';
import { createKycSubmission, createUnverifiedBankAccount } from '../factories/identity.ts';
import { createConfirmedPayment } from '../factories/money.ts';
import { createPendingPayment } from '../factories/payments.ts';
import {
  advanceDays,
  createGroupWithDefaulter,
  createSubmittedSurety,
} from '../factories/prizes.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { createNumberChange } from '../factories/service-requests.ts';
import { createOperator, createUser, getDefaultOperator } from '../factories/users.ts';
import type { TestServer } from '../server/test-server.ts';
import { test } from './support/fixtures.ts';

const path = '/operator';

async function createWaitingWork(server: TestServer) {
  const { group, member } = await createGroupWithDefaulter(server, {
    code: 'SM-02',
    ageDays: 7,
    vacantCount: 44,
  });
  advanceDays(server, -5);
  await createSubmittedSurety(server, group.members[5]);
  advanceDays(server, 5);
  for (const { membershipId } of group.members.slice(2)) {
    await createConfirmedPayment(server, membershipId);
  }
  await createNumberChange(server, group.members[2]);
  await scheduleAuction(server, group, { startsAt: toInstant('2027-01-09', '19:00') });
  await createPendingPayment(server, member);
  await createKycSubmission(server, await createUser(server));
  server.clock.setTime(toInstant('2027-01-09', '13:00'));
  await createUnverifiedBankAccount(server, await createUser(server));
}

async function createAuctionWithBid(server: TestServer) {
  const group = await createRunningGroup(server, {
    code: 'SV-12',
    chitValuePaise: 10_00_000_00,
    memberCount: 25,
    vacantCount: 21,
  });
  const auction = await createLiveAuction(server, group);
  await submitBid(group.members[0], auction, 74_500_00);
  for (const member of group.members) await readEvents(member, auction);
}

test('operator home during set-up', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  await captureScreen('operator-home', 'empty', { user, path });

  await setUpCompany(server);
  await captureScreen('operator-home', 'set-up', { user, path, variants: 'narrow' });

  await createOpenGroup(server);
  await captureScreen('operator-home', 'nothing-waiting', { user, path, isViewportOnly: true });
});

test('operator home', async ({ server, captureScreen }) => {
  const user = await createOperator(server, { email: 'meena@example.com' });
  await createWaitingWork(server);
  await createAuctionWithBid(server);
  await createSecondBranch(server);

  await captureScreen('operator-home', 'default', {
    user,
    path,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
});
