import { settleNextMonth } from '@chit/test/factories/money.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithWinner,
  createPayout,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getPrizeQueueSummary } from './prize-queue.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

async function listPrizes(query) {
  return (await operator.api.get(`/operator/prizes?${new URLSearchParams(query)}`)).data.items;
}

test.each([
  [7, false],
  [8, true],
])('%i days after acceptance, isLate is %s', async (dayCount, isLate) => {
  const { winner } = await createGroupWithWinner(server);
  await createAcceptedSurety(server, winner);

  advanceDays(server, dayCount);

  expect(await listPrizes({ search: winner.phone })).toMatchObject([{ stage: 'Payable', isLate }]);
});

test('never flags a prize that waits for the subscriber', async () => {
  const { winner } = await createGroupWithWinner(server);

  advanceDays(server, 30);

  expect(await listPrizes({ search: winner.phone })).toMatchObject([
    { stage: 'SuretyNeeded', isLate: false },
  ]);
});

test('starts the payout period of an unreviewed surety when the last month is settled', async () => {
  const { group, winner } = await createGroupWithWinner(server, { memberCount: 2, vacantCount: 0 });
  await createSubmittedSurety(server, winner);
  advanceDays(server, 30);

  const { settledAt } = await settleNextMonth(server, group.id, {
    method: 'LastMonth',
    winnerTicketNumber: 2,
  });

  expect(await listPrizes({ search: winner.phone })).toMatchObject([
    { stage: 'Payable', stageStartedAt: settledAt.toISOString() },
  ]);
});

test('lists a prize that waits for the company before an older one that does not', async () => {
  const { winner } = await createGroupWithWinner(server);
  const { winner: secondWin } = await createGroupWithWinner(server, { subscribers: [winner] });
  await createSubmittedSurety(server, secondWin);

  const prizes = await listPrizes({ search: winner.phone });

  expect(prizes.map(({ stage }) => stage)).toEqual(['SuretyReview', 'SuretyNeeded']);
});

test('moves a paid prize from the queue to the Paid list', async () => {
  const { winner } = await createGroupWithWinner(server);
  await createAcceptedSurety(server, winner);

  await createPayout(server, winner.membershipId);

  expect(await listPrizes({ search: winner.phone })).toEqual([]);
  expect(await listPrizes({ search: winner.phone, stage: 'Paid' })).toHaveLength(1);
});

test('summarizes a stage with its count and oldest time', async () => {
  const { winner } = await createGroupWithWinner(server);
  await createSubmittedSurety(server, winner);

  const summary = await getPrizeQueueSummary(server.context, {
    search: winner.phone,
  });

  expect(summary).toEqual({ count: 1, oldestAt: server.clock.getTime(), lateCount: 0 });
});
