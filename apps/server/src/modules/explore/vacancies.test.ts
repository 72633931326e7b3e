import { createLiveAuction, submitBid } from '@chit/test/factories/auctions.ts';
import { createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createHold } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await createUser(server);

const PAST_MONTHS = [{ discountPaise: 75_000_00 }, { discountPaise: 65_000_00 }];

async function findVacancy(group) {
  const { data } = await api.get('/explore/vacancies');
  return data.items.find(({ id }) => id === group.id);
}

async function countVacantTickets() {
  return (await api.get('/explore/vacancy-count')).data.ticketCount;
}

test('itemizes the arrears net of past dividends', async () => {
  const { group } = await createThirdMonthGroup(server);

  const { arrears } = await findVacancy(group);

  expect(arrears.map(({ netPaise }) => netPaise)).toEqual([10_000_00, 9_000_00, 9_200_00]);
});

test('reports the last discount and the subscriber count', async () => {
  const group = await createRunningGroup(server, { vacantCount: 3, pastMonths: PAST_MONTHS });

  expect(await findVacancy(group)).toMatchObject({
    lastDiscountPaise: 65_000_00,
    currentDiscountPaise: null,
    subscriberCount: 2,
  });
});

test('reports the top bid of a Live auction', async () => {
  const group = await createRunningGroup(server, { vacantCount: 3 });
  const auction = await createLiveAuction(server, group);

  await submitBid(group.members[0], auction, 40_000_00);

  expect(await findVacancy(group)).toMatchObject({ currentDiscountPaise: 40_000_00 });
});

test('omits a group whose only vacant ticket is held', async () => {
  const group = await createRunningGroup(server, { memberCount: 2, vacantCount: 1 });

  await createHold(server, await createSubscriber(server), group.id);

  expect(await findVacancy(group)).toBeUndefined();
});

test('omits a group with every month settled', async () => {
  const pastMonths = [{ winnerTicketNumber: 1 }, { winnerTicketNumber: 2 }];

  const group = await createRunningGroup(server, { memberCount: 2, vacantCount: 1, pastMonths });

  expect(await findVacancy(group)).toBeUndefined();
});

test('counts the vacant tickets of Running groups only', async () => {
  const initialCount = await countVacantTickets();

  await createOpenGroup(server);
  await createRunningGroup(server, { vacantCount: 4 });

  expect(await countVacantTickets()).toBe(initialCount + 4);
});
