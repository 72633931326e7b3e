import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await createOperator(server);
const subscriber = await createSubscriber(server, {
  name: 'Zubaida Menon',
  phone: '+919876543210',
});
await createGroupWithDues(server, { code: 'SV-12', subscribers: [subscriber] });

async function searchSubscribers(search: string) {
  const response = await operator.api.get(
    `/operator/subscribers?${new URLSearchParams({ search })}`,
  );
  return response.data.items;
}

test.each([
  'zubaida',
  '098765 43210',
  '+91-98765-43210',
  '43210',
  'SV-12 1',
  'sv-12/01',
  'SV-12 #1',
])('finds her, and nobody else, by "%s"', async (search) => {
  const items = await searchSubscribers(search);

  expect(items).toMatchObject([
    { id: subscriber.userId, tickets: [{ groupCode: 'SV-12', ticketNumber: 1 }] },
  ]);
});

test.each(['%', 'SV-12 18'])('finds nobody by "%s"', async (search) => {
  expect(await searchSubscribers(search)).toEqual([]);
});

test('returns her bank account, tickets and payments in one response', async () => {
  const response = await operator.api.get(`/operator/subscribers/${subscriber.userId}`);

  expect(response.data).toMatchObject({
    bankAccount: { accountNumberLastFour: '4821' },
    tickets: [{ ticketNumber: 1, status: 'NPS', outstandingPaise: 8_500_00, isOverdue: false }],
    recentPayments: { items: [{ state: 'Confirmed', amountPaise: 10_000_00 }] },
  });
});
