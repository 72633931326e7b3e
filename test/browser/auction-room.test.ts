import { CAP_PAISE, createAuctionGroup, insertBids } from '../factories/auction-rooms.ts';
import { closeAuction, createLiveAuction, readRoom, submitBid } from '../factories/auctions.ts';
import { startReplica } from '../server/start-replica.ts';
import { joinDraw, placeConfirmedBid } from './support/auction-steps.ts';
import { test as baseTest, expect } from './support/fixtures.ts';
import type { AppWindow } from './support/phone.ts';

const test = baseTest.extend<{ replicaUrls: string[] }>({
  async replicaUrls({ server }, provide) {
    const replicas = await Promise.all([startReplica(server), startReplica(server)]);
    await provide(replicas.map(({ url }) => url));
    await Promise.all(replicas.map((replica) => replica.stop()));
  },
});

/** The list positions its rows absolutely, so their order in the DOM is not their order on screen. */
function listVisibleBids({ page }: AppWindow) {
  return page
    .getByLabel(/^Ticket \d+ bid/)
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.ariaLabel),
    );
}

test('three members on two server processes see the same bids and the same tie winner', async ({
  server,
  replicaUrls,
  openApp,
}) => {
  const group = await createAuctionGroup(server);
  const auction = await createLiveAuction(server, group);
  const apps = await Promise.all(
    group.members.map((user, index) =>
      openApp({ user, path: `/auctions/${auction.id}`, apiUrl: replicaUrls[index % 2] }),
    ),
  );

  await placeConfirmedBid(apps[2], '40000');
  await apps[1].page.getByLabel('Ticket 3 bid ₹40,000').waitFor();
  await placeConfirmedBid(apps[1], '2,00,000');
  await joinDraw(apps[0], CAP_PAISE);

  const expectedBids = ['Ticket 3 bid ₹40,000', 'Ticket 2 bid ₹2,00,000', 'Ticket 1 bid ₹2,00,000'];
  for (const app of apps) await expect.poll(() => listVisibleBids(app)).toEqual(expectedBids);

  await closeAuction(server, auction);

  const { result } = await readRoom(group.members[0], auction);
  for (const { page } of apps) {
    await expect(
      page.getByLabel(`The wheel stopped at ticket ${result.winnerTicketNumber}`),
    ).toBeVisible();
    await expect(page.getByText('Draw checked on this phone')).toBeVisible();
  }
});

test('keeps the newest bid in view in a long auction', async ({ server, openApp }) => {
  const group = await createAuctionGroup(server);
  const [member, rival] = group.members;
  const auction = await createLiveAuction(server, group);
  await insertBids(server, auction, rival, 100);
  const app = await openApp({ user: member, path: `/auctions/${auction.id}` });
  await expect(app.page.getByLabel('Ticket 2 bid ₹74,500')).toBeInViewport({ ratio: 0.9 });

  await placeConfirmedBid(app, '80000');
  await expect(app.page.getByLabel('Ticket 1 bid ₹80,000')).toBeInViewport({ ratio: 0.9 });
  await submitBid(rival, auction, 90_000_00);

  await expect(app.page.getByLabel('Ticket 2 bid ₹90,000')).toBeInViewport({ ratio: 0.9 });
});
