import { createDraftGroup } from '@chit/test/factories/draft-groups.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createHold } from '@chit/test/factories/payments.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await createUser(server);

async function listOfferIds(query) {
  const { data } = await api.get(`/explore/groups?${query}`);
  return data.items.map(({ id }) => id);
}

async function readOffer(group) {
  return (await api.get(`/explore/groups/${group.id}`)).data;
}

test('lists only the Open groups that have the tag', async () => {
  const group = await createOpenGroup(server, { tags: ['Popular', 'Growth'] });
  await createOpenGroup(server, { tags: ['Popular'] });
  await createRunningGroup(server, { tags: ['Growth'], vacantCount: 4 });

  expect(await listOfferIds('tag=Growth')).toEqual([group.id]);
});

test('includes both ends of the value range', async () => {
  const groups = [];
  for (const chitValuePaise of [20_00_000_00, 25_00_000_00, 50_00_000_00, 60_00_000_00]) {
    groups.push(await createOpenGroup(server, { chitValuePaise }));
  }

  const ids = await listOfferIds('minimumValuePaise=250000000&maximumValuePaise=500000000');

  expect(ids).toEqual([groups[1].id, groups[2].id]);
});

test('counts neither a sold nor a held ticket as available', async () => {
  const group = await createOpenGroup(server);
  await addMember(server, group.id);
  await createHold(server, await createSubscriber(server), group.id);

  expect(await readOffer(group)).toMatchObject({ availableTicketCount: 3 });
});

test('hides a Draft group', async () => {
  const group = await createDraftGroup(server);

  const response = await api.get(`/explore/groups/${group.id}`);

  expect(response.error.code).toBe('NOT_FOUND');
});

describe('dividend estimate', () => {
  beforeEach(async () => {
    await server.database.deleteFrom('discountTotals').execute();
  });

  test('is null without history', async () => {
    const group = await createOpenGroup(server);

    expect(await readOffer(group)).toMatchObject({ estimate: null });
  });

  test("applies a quarter's average discount to that quarter's months", async () => {
    const pastMonths = [{ discountPaise: 1_50_000_00 }, { discountPaise: 1_00_000_00 }];
    await createRunningGroup(server, { vacantCount: 3, pastMonths });
    const group = await createOpenGroup(server, { memberCount: 20 });

    const { estimate } = await readOffer(group);

    // Five months, each with a dividend of (₹1,25,000 − ₹25,000) ÷ 20.
    expect(estimate).toEqual({
      totalDividendPaise: 25_000_00,
      monthlyDividendPaise: 1_250_00,
      auctionCount: 2,
    });
  });

  test("counts neither the foreman's month nor the last month", async () => {
    await createRunningGroup(server, {
      memberCount: 2,
      foremanMonthNumber: 1,
      pastMonths: [{}, {}],
    });
    const group = await createOpenGroup(server);

    expect(await readOffer(group)).toMatchObject({ estimate: null });
  });
});
