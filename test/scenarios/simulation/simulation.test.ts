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

const resultsBySeed = new Map<number, ReturnType<typeof simulateTerm>>();

/** Runs one group from opening to closure, and verifies the ledger after each month and at the end. */
async function simulateTerm(seed: number) {
  const server = await createTestServer();
  onTestFinished(() => server.close());
  const eventNames: string[] = [];
  const { term, monthCount } = await startRandomTerm({
    server,
    eventNames,
    random: createSeededRandom(seed),
    operator: await getDefaultOperator(server),
    subscribers: await Array.fromAsync({ length: SUBSCRIBER_COUNT }, () =>
      createSubscriber(server),
    ),
  });

  const violations = [];
  for (let monthNumber = 1; monthNumber <= monthCount; monthNumber += 1) {
    await simulateMonth(term);
    const monthViolations = await verifyLedger(server.context);
    violations.push(...monthViolations.map((violation) => ({ monthNumber, ...violation })));
  }
  await closeTerm(term);
  violations.push(...(await verifyLedger(server.context)));

  const nonZeroAccounts = await server.database
    .selectFrom('ledgerAccounts')
    .selectAll()
    .where('accountType', 'in', ['Membership', 'User'])
    .where('balancePaise', '<>', 0)
    .execute();
  return { eventNames, violations, nonZeroAccounts };
}

/** A term is simulated once, by the first test that needs its result. */
function getTermResult(seed: number) {
  if (!resultsBySeed.has(seed)) resultsBySeed.set(seed, simulateTerm(seed));
  return resultsBySeed.get(seed);
}

test.each(SEEDS)('keeps the ledger valid from opening to closure with seed %i', async (seed) => {
  expect(await getTermResult(seed)).toMatchObject({ violations: [], nonZeroAccounts: [] });
});

test('covers every kind of event in those terms', async ({ annotate }) => {
  const eventNames = [];
  for (const seed of SEEDS) eventNames.push(...(await getTermResult(seed)).eventNames);

  const counts = Object.entries(Object.groupBy(eventNames, (name) => name));
  await annotate(counts.map(([name, events]) => `${name}: ${events.length}`).join(', '));

  // prettier-ignore
  expect(counts.map(([name]) => name)).toEqual(expect.arrayContaining([
    'latePayment', 'partPayment', 'excessPayment', 'reversal', 'HighestBid', 'TieDraw', 'NoBidDraw',
    'removal', 'vacantJoin', 'transfer', 'setOff', 'refundOfRemoval',
  ]));
});
