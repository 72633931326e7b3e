import { screen } from '@testing-library/react-native';

import { createAuctionGroup } from '../factories/auction-rooms.ts';
import { createLiveAuction, submitBid } from '../factories/auctions.ts';
import { renderApp, startTestServer, t } from './render-app.tsx';
import { fillField, pressButton } from './user-actions.ts';

const originalNow = performance.now;

afterEach(() => {
  performance.now = originalNow;
});

/** Stops the phone's monotonic clock, as the server's is stopped, so that durations are exact. */
export function stopMonotonicClock() {
  let nowMs = performance.now();
  performance.now = () => nowMs;
  return {
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

/** A live auction in which `member` holds ticket 1, and `rival` leads with ticket 2 at ₹40,000. */
export async function setUpLiveAuction() {
  const server = await startTestServer();
  const group = await createAuctionGroup(server);
  const auction = await createLiveAuction(server, group);
  const [member, rival, observer] = group.members;
  await submitBid(rival, auction, 40_000_00);

  function renderRoom(options: Partial<Parameters<typeof renderApp>[0]> = {}) {
    return renderApp({ server, user: member, path: `/auctions/${auction.id}`, ...options });
  }

  async function enterRoom(options?: Parameters<typeof renderRoom>[0]) {
    const app = await renderRoom(options);
    await findBidButton({ disabled: false });
    return app;
  }

  function setRemainingTime(remainingMs: number) {
    server.clock.setTime(new Date(auction.endsAt.getTime() - remainingMs));
  }

  return { server, auction, member, rival, observer, renderRoom, enterRoom, setRemainingTime };
}

export function findBidButton({ disabled }: { disabled: boolean }) {
  return screen.findByRole('button', { name: t('auctionRoom.bid.submit'), disabled });
}

export async function typeBid(text: string) {
  await fillField(t('auctionRoom.bid.label'), text);
  await pressButton(t('auctionRoom.bid.submit'));
}

export async function placeConfirmedBid(text: string) {
  await typeBid(text);
  await pressButton(t('auctionRoom.confirm.submit'));
}
