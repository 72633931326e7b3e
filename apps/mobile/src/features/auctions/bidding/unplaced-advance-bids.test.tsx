import { DAY_MS, SECOND_MS } from '@chit/domain';
import { createAuctionGroup } from '@chit/test/factories/auction-rooms.ts';
import {
  closeAuction,
  openAuction,
  scheduleAuction,
  submitAdvanceBid,
} from '@chit/test/factories/auctions.ts';
import { renderApp, startTestServer } from '@chit/test/native/render-app.tsx';
import { screen } from '@testing-library/react-native';

const OUTBID_MESSAGE = 'Someone reached your ₹80,000 limit first.';

/** Opens a room in which a rival set the same maximum as `user`, a second earlier. */
async function openWithEqualAdvanceBids({ timeSinceDueMs = 0 } = {}) {
  const server = await startTestServer();
  const group = await createAuctionGroup(server, { pastMonths: [{}] });
  const [user, rival] = group.members;
  server.clock.advanceTime(timeSinceDueMs);
  const auction = await scheduleAuction(server, group);
  await submitAdvanceBid(rival, auction, 80_000_00);
  server.clock.advanceTime(SECOND_MS);
  await submitAdvanceBid(user, auction, 80_000_00);
  await openAuction(server, auction);
  return { server, auction, user, path: `/auctions/${auction.id}` };
}

test('says in the room that an earlier advance bid reached her maximum', async () => {
  const fixture = await openWithEqualAdvanceBids();

  await renderApp(fixture);

  expect(await screen.findByText(OUTBID_MESSAGE)).toBeOnTheScreen();
});

test('says on the result that an earlier advance bid reached her maximum', async () => {
  const fixture = await openWithEqualAdvanceBids();
  await closeAuction(fixture.server, fixture.auction);

  await renderApp(fixture);

  expect(await screen.findByText(OUTBID_MESSAGE)).toBeOnTheScreen();
});

test('says on the result that an Overdue instalment blocked her advance bid', async () => {
  const fixture = await openWithEqualAdvanceBids({ timeSinceDueMs: 7 * DAY_MS });
  await closeAuction(fixture.server, fixture.auction);

  await renderApp(fixture);

  expect(await screen.findByText(/^An instalment was overdue/)).toBeOnTheScreen();
});
