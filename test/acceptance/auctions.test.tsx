import { screen } from '@testing-library/react-native';

import { CAP_PAISE } from '../factories/auction-rooms.ts';
import { closeAuction, readRoom, submitBid } from '../factories/auctions.ts';
import {
  placeConfirmedBid,
  setUpLiveAuction,
  stopMonotonicClock,
  typeBid,
} from '../native/auction-steps.ts';

test('check 5: a bid of ₹40,200 over a top bid of ₹40,000 is rejected with "Minimum step ₹500"', async () => {
  const { auction, member, enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await typeBid('40,200');

  expect(await screen.findByText('Minimum step ₹500')).toBeOnTheScreen();
  expect((await readRoom(member, auction)).topDiscountPaise).toBe(40_000_00);
});

test('check 6: a bid above 40% of the chit value is rejected with the cap message', async () => {
  const { auction, member, enterRoom } = await setUpLiveAuction();
  await enterRoom();

  await typeBid('2,00,500');

  expect(
    await screen.findByText('The discount cannot be above the cap of ₹2,00,000.'),
  ).toBeOnTheScreen();
  expect((await readRoom(member, auction)).topDiscountPaise).toBe(40_000_00);
});

test('check 7: a discount of ₹75,000 gives a prize of ₹4,25,000, a dividend of ₹1,000 and a next instalment of ₹9,000', async () => {
  const { server, auction, rival, renderRoom } = await setUpLiveAuction();
  await submitBid(rival, auction, 75_000_00);
  await closeAuction(server, auction);

  await renderRoom();

  expect(await screen.findByText('Your next instalment is ₹9,000')).toBeOnTheScreen();
  expect(screen.getByText('Prize').parent).toHaveTextContent('Prize₹4,25,000');
  expect(screen.getByText('Your dividend').parent).toHaveTextContent('Your dividend₹1,000');
});

test('check 8: two equal top bids at the close show the wheel, and the same winner on all devices', async () => {
  const { server, auction, member, rival, observer, enterRoom, renderRoom } =
    await setUpLiveAuction();
  await enterRoom({ user: observer });
  await submitBid(member, auction, CAP_PAISE);
  await submitBid(rival, auction, CAP_PAISE);

  await closeAuction(server, auction);

  expect(await screen.findByLabelText('The draw wheel is spinning')).toBeOnTheScreen();
  const { result } = await readRoom(member, auction);
  const expectedLabel = `The wheel stopped at ticket ${result.winnerTicketNumber}`;
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  for (const user of [member, rival]) {
    await renderRoom({ user });
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  }
});

test('check 9: a bid with 00:20 remaining resets the timer to 00:30', async () => {
  const { enterRoom, setRemainingTime } = await setUpLiveAuction();
  setRemainingTime(20_000);
  stopMonotonicClock();
  await enterRoom();
  await screen.findByLabelText('00:20 left');

  await placeConfirmedBid('40500');

  expect(await screen.findByLabelText('00:30 left')).toBeOnTheScreen();
  expect(await screen.findByText('Timer reset to 00:30 · 9 resets left')).toBeOnTheScreen();
});
