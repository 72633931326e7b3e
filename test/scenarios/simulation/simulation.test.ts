import { verifyLedger } from '@chit/server/modules/ledger/verify-ledger.ts';
import { expect, onTestFinished, test } from 'vitest';

import { createSubscriber, getDefaultOperator } from '../../factories/users.ts';
import { createTestServer } from '../../server/test-server.ts';
import { createSeededRandom } from '../../support/seeded-random.ts';
import { closeTerm, simulateMonth, startRandomTerm } from './simulate-term.ts';

const TERM_COUNT = Number(process.env.TERM_COUNT ?? 4);
/** Fewer than a group's tickets, so that some subscribers hold several. */
const SUBSCRIBER_COUNT = 6;
const SEEDS = Array.from({ length: TERM_COUNT }, (_, index) => index + 1);

const eventNames: string[] = [];

test.each(SEEDS)('keeps the ledger right from opening to closure with seed %i', async (seed) => {
  const server = await createTestServer();
  onTestFinished(() => server.close());
  const { term, monthCount } = await startRandomTerm({
    server,
    eventNames,
    random: createSeededRandom(seed),
    operator: await getDefaultOperator(server),
    subscribers: await Array.fromAsync({ length: SUBSCRIBER_COUNT }, () =>
      createSubscriber(server),
    ),
  });

  for (let monthNumber = 1; monthNumber <= monthCount; monthNumber += 1) {
    await simulateMonth(term);
    expect(await verifyLedger(server.context), `after month ${monthNumber}`).toEqual([]);
  }
  await closeTerm(term);

  const openAccounts = await server.database
    .selectFrom('ledgerAccounts')
    .selectAll()
    .where('accountType', 'in', ['Membership', 'User'])
    .where('balancePaise', '<>', 0)
    .execute();
  expect(openAccounts).toEqual([]);
  expect(await verifyLedger(server.context)).toEqual([]);
});

test('covers every kind of event in those terms', async ({ annotate }) => {
  const counts = Object.entries(Object.groupBy(eventNames, (name) => name));
  await annotate(counts.map(([name, events]) => `${name}: ${events.length}`).join(', '));

  // prettier-ignore
  expect(counts.map(([name]) => name)).toEqual(expect.arrayContaining([
    'latePayment', 'partPayment', 'excessPayment', 'reversal', 'HighestBid', 'TieDraw', 'NoBidDraw',
    'removal', 'vacantJoin', 'transfer', 'setOff', 'refundOfRemoval',
  ]));
});
