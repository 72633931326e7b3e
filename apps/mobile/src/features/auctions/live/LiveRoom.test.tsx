import { MINUTE_MS } from '@chit/domain';
import { createOperator } from '@chit/test/factories/users.ts';
import {
  findBidButton,
  setUpLiveAuction,
  stopMonotonicClock,
} from '@chit/test/native/auction-steps.ts';
import { t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

test('keeps the screen awake', async () => {
  const { enterRoom } = await setUpLiveAuction();

  const { device } = await enterRoom();

  expect(device.state.keepAwakeCount).toBe(1);
});

test('blocks input at the end time, before the result arrives', async () => {
  const { renderRoom, setRemainingTime } = await setUpLiveAuction();
  setRemainingTime(0);

  await renderRoom();

  expect(await screen.findByText(t('auctionRoom.bid.awaitingResult'))).toBeOnTheScreen();
  expect(await findBidButton({ disabled: true })).toBeOnTheScreen();
});

test('lets an operator watch but not bid', async () => {
  const { server, renderRoom } = await setUpLiveAuction();

  await renderRoom({ user: await createOperator(server) });

  expect(await screen.findByLabelText('Ticket 2 bid ₹40,000')).toBeOnTheScreen();
  expect(screen.getByText(t('auctionRoom.operatorCannotBid'))).toBeOnTheScreen();
});

describe("the Dashboard's countdown, after a minute under the room,", () => {
  async function leaveRoomAfterMinute() {
    const { server, enterRoom } = await setUpLiveAuction();
    const monotonicClock = stopMonotonicClock();

    function advanceMinute() {
      server.clock.advanceTime(MINUTE_MS);
      monotonicClock.advanceTime(MINUTE_MS);
    }

    await enterRoom();
    await screen.findByText('Ends in 05:00', { includeHiddenElements: true });
    advanceMinute();
    await pressButton(t('ui.actions.back'));
    return { advanceMinute };
  }

  test('is correct at once', async () => {
    await leaveRoomAfterMinute();

    expect(screen.getByText('Ends in 04:00')).toBeOnTheScreen();
  });

  test('ticks again', async () => {
    const { advanceMinute } = await leaveRoomAfterMinute();

    advanceMinute();

    expect(await screen.findByText('Ends in 03:00')).toBeOnTheScreen();
  });
});
