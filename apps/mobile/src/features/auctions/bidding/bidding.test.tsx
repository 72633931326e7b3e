import { createAuctionGroup } from '@chit/test/factories/auction-rooms.ts';
import { createLiveAuction, readRoom, submitBid } from '@chit/test/factories/auctions.ts';
import { updateMembership } from '@chit/test/factories/groups.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import {
  findBidButton,
  placeConfirmedBid,
  setUpLiveAuction,
  stopMonotonicClock,
  typeBid,
} from '@chit/test/native/auction-steps.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillField, pressButton, selectOption } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** The member has bid before, and has had a second to read the steps above ₹50,000. */
async function enterAfterBeingOutbid() {
  const room = await setUpLiveAuction();
  await submitBid(room.member, room.auction, 45_000_00);
  await submitBid(room.rival, room.auction, 50_000_00);
  const clock = stopMonotonicClock();
  await room.enterRoom();
  clock.advanceTime(1000);
  return room;
}

/** The member's ₹40,500 is outbid during its confirmation, and she takes the offered ₹42,500. */
async function raiseOutbidDraft() {
  const { auction, rival, enterRoom } = await setUpLiveAuction();
  await enterRoom();
  await typeBid('40500');
  await screen.findByText('Bid a discount of ₹40,500?');
  await submitBid(rival, auction, 42_000_00);
  await pressButton('Change to ₹42,500');
}

test('shows the payout while the discount is typed', async () => {
  const { enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await fillField('Your discount', '75000');

  expect(await screen.findByText('Win at ₹75,000 and you receive ₹4,20,500')).toBeOnTheScreen();
});

test('shows the valid range, not a payout, for an amount with paise', async () => {
  const { enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await fillField('Your discount', '75000.50');

  expect(await screen.findByText('From ₹40,500 to ₹2,00,000')).toBeOnTheScreen();
});

test('deselects the lowest step once an amount is typed', async () => {
  const { enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await fillField('Your discount', '75000');

  expect(screen.getByRole('button', { name: '+₹500, ₹40,500' })).not.toBeSelected();
});

test('states the terms of a first bid before sending it', async () => {
  const { auction, member, enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await typeBid('40500');

  expect(await screen.findByText('Bid a discount of ₹40,500?')).toBeOnTheScreen();
  expect(screen.getByText('₹4,55,000')).toBeOnTheScreen();
  expect(screen.getByText('− ₹4,500')).toBeOnTheScreen();
  expect(screen.getByText('₹4,90,000')).toBeOnTheScreen();
  expect(screen.getByText(t('auctionRoom.confirm.surety'))).toBeOnTheScreen();
  expect((await readRoom(member, auction)).bidCount).toBe(1);
});

test('offers a new amount when a bid is outbid during its confirmation', async () => {
  await raiseOutbidDraft();

  await pressButton('Confirm bid');

  expect(await screen.findByLabelText('Ticket 1 bid ₹42,500')).toBeOnTheScreen();
});

test('replaces the typed amount when she takes the new one', async () => {
  await raiseOutbidDraft();

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Your discount')).toHaveDisplayValue('42,500');
});

test('sends a later step with one tap, at the amount shown when it was touched', async () => {
  const { auction, rival } = await enterAfterBeingOutbid();
  await fireEvent(screen.getByLabelText('+₹5,000, ₹55,000'), 'pressIn');

  await submitBid(rival, auction, 51_000_00);
  await fireEvent.press(await screen.findByLabelText('+₹5,000, ₹56,000'));

  expect(await screen.findByLabelText('Ticket 1 bid ₹55,000')).toBeOnTheScreen();
});

test('confirms a step whose amount changed just before the touch', async () => {
  const { auction, rival } = await enterAfterBeingOutbid();
  await submitBid(rival, auction, 1_50_000_00);
  const step = await screen.findByLabelText('+₹500, ₹1,50,500');

  await fireEvent(step, 'pressIn');
  await fireEvent.press(step);

  expect(await screen.findByText('Bid a discount of ₹1,50,500?')).toBeOnTheScreen();
});

test('confirms a large jump after the first bid', async () => {
  await enterAfterBeingOutbid();

  await typeBid('55500');

  expect(await screen.findByText('Bid a discount of ₹55,500?')).toBeOnTheScreen();
});

test("shows the reason for the server's refusal", async () => {
  const { server, member, enterRoom } = await setUpLiveAuction();
  await enterRoom();
  await typeBid('40500');
  await screen.findByText('Bid a discount of ₹40,500?');
  await updateMembership(server, member.membershipId, { isPledged: true });

  await pressButton('Confirm bid');

  expect(await screen.findByText('Ticket 1 is pledged')).toBeOnTheScreen();
});

test('plays a haptic once when her bid is outbid', async () => {
  const { auction, member, rival, enterRoom } = await setUpLiveAuction();
  await submitBid(member, auction, 45_000_00);
  const { device } = await enterRoom();

  await submitBid(rival, auction, 46_000_00);
  await screen.findByText('You have been outbid');
  await submitBid(rival, auction, 47_000_00);
  await screen.findByLabelText('Ticket 2 bid ₹47,000');

  await waitFor(() => expect(device.state.playedHaptics).toEqual(['warning']));
});

test('bids with the selected ticket', async () => {
  const server = await startTestServer();
  const user = await createSubscriber(server);
  const group = await createAuctionGroup(server, { subscribers: [user, user] });
  const auction = await createLiveAuction(server, group);
  await renderApp({ server, user, path: `/auctions/${auction.id}` });
  await findBidButton({ disabled: false });

  await pressButton('Ticket to bid with');
  await selectOption('Bid with ticket 2');
  await placeConfirmedBid('25000');

  expect(await screen.findByLabelText('Ticket 2 bid ₹25,000')).toBeOnTheScreen();
});

test('lets a rooted phone watch but not bid', async () => {
  const { renderRoom } = await setUpLiveAuction();

  await renderRoom({ device: createFakeDevice({ isRooted: true }) });

  expect(await screen.findByLabelText('Ticket 2 bid ₹40,000')).toBeOnTheScreen();
  expect(screen.getByText(t('auth.blockers.rooted.bid'))).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your discount')).not.toBeOnTheScreen();
});
