import { randomBytes } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';

import { createPushToken } from '../factories/alerts.ts';
import { scheduleAuction } from '../factories/auctions.ts';
import { createBankReference } from '../factories/money.ts';
import { createRunningGroup, type TestMember } from '../factories/running-groups.ts';
import { createPhoneNumber, getDefaultOperator } from '../factories/users.ts';
import type { SeededRandom } from '../support/seeded-random.ts';
import { waitUntil } from '../support/wait-until.ts';
import type { Cluster } from './cluster.ts';
import { postWithRetries, watchRoom } from './retrying-client.ts';

const GROUP_COUNT = 12;
const MEMBER_COUNT = 20;
/** An auction is 3 s of notice, 6 s of bids and the last timer reset, so one ends every 3 s or so. */
const GROUP_START_INTERVAL_MS = 3300;
const BIDS_PER_AUCTION = 12;
const REQUEST_INTERVAL_MS = 500;
const AUCTION_TIMEOUT_MS = 180_000;

type AcknowledgementLog = ReturnType<typeof createAcknowledgementLog>;

interface Load {
  cluster: Cluster;
  random: SeededRandom;
  acknowledged: AcknowledgementLog;
  /** Aborts when no more work may start. */
  signal: AbortSignal;
}

/** The commands that the servers acknowledged, to compare with the database afterwards. */
export function createAcknowledgementLog() {
  return { bids: [], payments: [], uploads: [], codePhones: [], rooms: [] };
}

/** Every member has an email address and a push token, so that each command queues messages. */
export async function createLoadGroups({ server }: Cluster) {
  const groups = [];
  while (groups.length < GROUP_COUNT) {
    groups.push(await createRunningGroup(server, { memberCount: MEMBER_COUNT }));
  }
  await server.database.updateTable('users').set({ email: 'member@example.com' }).execute();
  for (const member of groups.flatMap(({ members }) => members)) {
    await createPushToken(server, member);
  }
  server.clock.setTime(new Date());
  return groups;
}

async function sendCommand(...request: Parameters<typeof postWithRetries>) {
  const { data, error } = await postWithRetries(...request);
  if (error !== undefined) throw new Error(`POST ${request[2]} was refused: ${error.message}`);
  return data;
}

async function placeBids(load: Load, auctionId: string, bidders: TestMember[]) {
  const requests = Array.from({ length: BIDS_PER_AUCTION }, async (_, index) => {
    const member = load.random.pickItem(bidders);
    const bid = { membershipId: member.membershipId, discountPaise: 30_000_00 + index * 1_000_00 };
    await waitForTimeout(index * REQUEST_INTERVAL_MS);
    const response = await postWithRetries(
      load.cluster,
      member,
      `/auctions/${auctionId}/bids`,
      bid,
    );
    const { status, idempotencyKey } = response;
    if (status === 200) load.acknowledged.bids.push({ ...bid, idempotencyKey });
  });
  await Promise.all(requests);
}

/** Resolves to the winning ticket number, or to undefined if the auction was not settled. */
async function runAuction(load: Load, group, bidders: TestMember[]) {
  const { server, nodes } = load.cluster;
  const startsAt = new Date(Date.now() + 3000);
  const { id } = await scheduleAuction(server, group, { startsAt, durationSeconds: 30 });
  const watchSignal = AbortSignal.timeout(AUCTION_TIMEOUT_MS);
  const rooms = nodes.map((node, index) => watchRoom(node, group.members[index], id, watchSignal));
  load.acknowledged.rooms.push(...rooms);

  const hasEvent = ({ events }, types: string[]) => events.some(({ type }) => types.includes(type));
  await waitUntil(() => rooms.some((room) => hasEvent(room, ['opened', 'rescheduled'])));
  await placeBids(load, id, bidders);
  await waitUntil(
    () => rooms.every((room) => hasEvent(room, ['closed', 'rescheduled'])),
    AUCTION_TIMEOUT_MS,
  );
  const { state } = await getAuction(server.context, id);
  return state === 'Closed' ? rooms[0].events.at(-1).result?.winnerTicketNumber : undefined;
}

async function runAuctions(load: Load, group, groupIndex: number) {
  await waitForTimeout(groupIndex * GROUP_START_INTERVAL_MS);
  let bidders: TestMember[] = group.members;
  while (!load.signal.aborted && bidders.length > 1) {
    const winnerTicketNumber = await runAuction(load, group, bidders);
    if (winnerTicketNumber === undefined) return;
    bidders = bidders.filter(({ ticketNumber }) => ticketNumber !== winnerTicketNumber);
  }
}

async function recordPayment({ cluster, random, acknowledged }: Load, members: TestMember[]) {
  const operator = await getDefaultOperator(cluster.server);
  const member = random.pickItem(members);
  const payment = { method: 'Upi', amountPaise: random.pickInteger(100, 900_00) };
  const received = { ...payment, bankReference: createBankReference() };

  // She can start a payment only while she has dues; the branch can record one at any time.
  const path = `/memberships/${member.membershipId}/payments`;
  const { data: started } = await postWithRetries(cluster, member, path, payment);
  const confirmationPath = started ? `/payments/${started.id}/confirm` : path;
  const { id } = await sendCommand(cluster, operator, `/operator${confirmationPath}`, received);
  acknowledged.payments.push({ id, amountPaise: payment.amountPaise });
}

async function uploadDocument({ cluster, acknowledged }: Load) {
  const operator = await getDefaultOperator(cluster.server);
  const bytes = Buffer.concat([Buffer.from('%PDF-'), randomBytes(1000)]);
  const { id } = await sendCommand(cluster, operator, '/files?purpose=Certificate', bytes);
  acknowledged.uploads.push({ id, bytes });
}

async function requestCode({ cluster, acknowledged }: Load) {
  const phone = createPhoneNumber();
  await sendCommand(cluster, null, '/auth/codes', { phone });
  acknowledged.codePhones.push(phone);
}

async function repeatAction({ signal }: Load, intervalMs: number, runAction: () => Promise<void>) {
  while (!signal.aborted) await Promise.all([runAction(), waitForTimeout(intervalMs)]);
}

/** Resolves once `load.signal` has aborted and the work in progress has ended. */
export async function runLoad(load: Load, groups) {
  const members = groups.flatMap((group) => group.members);
  await Promise.all([
    ...groups.map((group, index) => runAuctions(load, group, index)),
    repeatAction(load, REQUEST_INTERVAL_MS, () => recordPayment(load, members)),
    repeatAction(load, 1000, () => uploadDocument(load)),
    repeatAction(load, 3000, () => requestCode(load)),
  ]);
}
