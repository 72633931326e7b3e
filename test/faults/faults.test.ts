import { listEvents } from '@chit/server/modules/auctions/event-log.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { getDefaultOperator } from '../factories/users.ts';
import { sendHttpRequest } from '../production/send-http-request.ts';
import { runEntryPoint } from '../production/server-process.ts';
import { createSeededRandom } from '../support/seeded-random.ts';
import { installBreakpoints } from './breakpoints.ts';
import { startCluster } from './cluster.ts';
import { FAULT_NAMES, injectFaults } from './inject-faults.ts';
import { createAcknowledgementLog, createLoadGroups, runLoad } from './load.ts';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** Covers the retry of a job whose process was killed, and the backoff after a service outage. */
const DELIVERY_POLLING = { timeout: 180_000, interval: 1000 };

const cluster = await startCluster();
const { server, services, nodes } = cluster;
const acknowledged = createAcknowledgementLog();
let faultNames: string[];
let startedAt: Date;

beforeAll(async () => {
  const groups = await createLoadGroups(cluster);
  await installBreakpoints(cluster);
  startedAt = new Date();
  const controller = new AbortController();
  const load = {
    cluster,
    acknowledged,
    random: createSeededRandom(SEED),
    signal: controller.signal,
  };

  [faultNames] = await Promise.all([
    injectFaults(cluster, createSeededRandom(SEED), FAULT_COUNT).finally(() => controller.abort()),
    runLoad(load, groups),
  ]);

  const lists = { ...Object.groupBy(faultNames, (name) => name), ...acknowledged };
  console.table(Object.entries(lists).map(([name, list]) => ({ name, count: list.length })));
});
afterAll(() => cluster.stop());

function listNewPayments() {
  return server.database
    .selectFrom('payments')
    .selectAll()
    .where('createdAt', '>=', startedAt)
    .where('isJoining', '=', false)
    .orderBy('createdAt')
    .execute();
}

test('injects the requested number of faults, of every kind', () => {
  expect(faultNames.length).toBeGreaterThanOrEqual(FAULT_COUNT);
  expect(faultNames).toEqual(expect.arrayContaining(FAULT_NAMES));
});

test('no process exits by itself', () => {
  const crashed = nodes
    .flatMap(({ processes }) => processes)
    .filter(({ hasCrashed }) => hasCrashed());

  expect(crashed.map(({ logLines }) => logLines.slice(-3))).toEqual([]);
});

test('stores each acknowledged bid once, and no other', async () => {
  const sortByKey = (bids) =>
    bids.toSorted((first, second) => first.idempotencyKey.localeCompare(second.idempotencyKey));

  const bids = await server.database
    .selectFrom('bids')
    .select(['membershipId', 'discountPaise', 'idempotencyKey'])
    .execute();

  expect(sortByKey(bids)).toEqual(sortByKey(acknowledged.bids));
});

test('stores each acknowledged payment once, and no other', async () => {
  expect(await listNewPayments()).toMatchObject(
    acknowledged.payments.map((payment) => ({ ...payment, state: 'Confirmed' })),
  );
});

test('gives each auction one winner, or reschedules it for an outage', async () => {
  const auctions = await server.database
    .selectFrom('auctions')
    .leftJoin('settlements', 'settlements.auctionId', 'auctions.id')
    .leftJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
    .select(['auctions.id', 'memberships.ticketNumber as winnerTicketNumber'])
    .execute();

  for (const { id, winnerTicketNumber } of auctions) {
    const events = await listEvents(server.context, id, {});
    const outcomes = events.filter(({ type }) => type === 'closed' || type === 'rescheduled');
    const expectedOutcome =
      winnerTicketNumber === null
        ? { type: 'rescheduled', reason: null }
        : { type: 'closed', result: { winnerTicketNumber } };
    expect(outcomes).toMatchObject([expectedOutcome]);
  }
});

test("ends with every client holding exactly its room's events", async () => {
  for (const { auctionId, events } of acknowledged.rooms) {
    expect(events).toEqual(await listEvents(server.context, auctionId, {}));
  }
});

test('passes ledger:verify', async () => {
  const environment = { DATABASE_URL: server.context.databaseUrl };

  const result = await runEntryPoint('cli/verify-ledger.ts', environment);

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
});

test('returns each acknowledged upload', async () => {
  const accessToken = (await getDefaultOperator(server)).getAccessToken();

  for (const { id, bytes } of acknowledged.uploads) {
    const request = { method: 'GET', path: `/files/${id}`, accessToken };
    expect((await sendHttpRequest(nodes[0].url, request)).data).toEqual(bytes);
  }
});

test('delivers each acknowledged one-time code', () => {
  const deliveredPhones = services.sms.messages.map(({ phone }) => phone);

  expect(acknowledged.codePhones.filter((phone) => !deliveredPhones.includes(phone))).toEqual([]);
});

test('emails every receipt', async () => {
  const receiptNumbers = (await listNewPayments()).map(({ receiptNumber }) => receiptNumber);
  const isUndelivered = (receiptNumber: string) =>
    !services.mail.messages.some(({ subject }) => subject.includes(receiptNumber));

  await expect.poll(() => receiptNumbers.filter(isUndelivered), DELIVERY_POLLING).toEqual([]);
});

test('pushes every alert', async () => {
  const alerts = await server.database
    .selectFrom('alerts')
    .innerJoin('sessions', 'sessions.userId', 'alerts.userId')
    .select('alerts.id')
    .where('pushToken', 'is not', null)
    .execute();
  function listUndeliveredAlerts() {
    const deliveredIds = new Set(services.push.messages.map(({ data }) => data.alertId));
    return alerts.filter(({ id }) => !deliveredIds.has(String(id)));
  }

  await expect.poll(listUndeliveredAlerts, DELIVERY_POLLING).toEqual([]);
});
