import { HEARTBEAT_INTERVAL_MS, type RoomStatus, type ServerMessage } from '@chit/domain';

import type { ApiServices } from '../../../api/ApiProvider';
import type { Unsubscribe } from '../../../device';
import type { Observable } from '../../../device/observable';
import { appendEvents, applyConnection, type RoomState } from './room-state';

/** The room stays `current` for this long after the server last confirmed its sequence. */
const FRESHNESS_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 1000;
const POLL_INTERVAL_MS = 1000;
/** After this, a pending poll no longer delays the next one. */
const POLL_TIMEOUT_MS = 5000;

/**
 * Feeds `store` from the socket, and by polling whenever the socket is not delivering the room,
 * until the returned function is called.
 */
export function synchronizeRoom(
  store: Observable<RoomState>,
  { api, socket, serverClock }: ApiServices,
): Unsubscribe {
  const auctionId = store.getValue().auction.id;
  let isJoined = false;
  let isStopped = false;
  let nextPollAtMs = 0;
  let freshnessTimer = setTimeout(resynchronizeRoom, FRESHNESS_TIMEOUT_MS);

  function getLastSequence(): number {
    return store.getValue().events.length;
  }

  function markCurrent({ presentCount }: Pick<RoomStatus, 'presentCount'>): void {
    clearTimeout(freshnessTimer);
    freshnessTimer = setTimeout(resynchronizeRoom, FRESHNESS_TIMEOUT_MS);
    store.setValue(applyConnection(store.getValue(), 'current', presentCount));
  }

  function markReconnecting(): void {
    isJoined = false;
    clearTimeout(freshnessTimer);
    store.setValue(applyConnection(store.getValue(), 'reconnecting'));
  }

  function joinRoom(): void {
    socket.sendMessage({ type: 'joinRoom', auctionId, afterSequence: getLastSequence() });
  }

  function resynchronizeRoom(): void {
    markReconnecting();
    joinRoom();
    void pollEvents();
  }

  async function pollEvents(): Promise<void> {
    const sentAtMs = performance.now();
    if (isJoined || sentAtMs < nextPollAtMs) return;

    nextPollAtMs = sentAtMs + POLL_TIMEOUT_MS;
    const input = { path: { auctionId }, query: { afterSequence: getLastSequence() } };
    // The next poll is the retry, and `freshnessTimer` reports a lasting failure.
    const page = await api
      .sendRequest('get', '/auctions/{auctionId}/events', input)
      .catch(() => null);
    nextPollAtMs = 0;
    if (page === null || isStopped) return;

    store.setValue(appendEvents(store.getValue(), page.events));
    if (performance.now() - sentAtMs >= FRESHNESS_TIMEOUT_MS) return;
    serverClock.recordServerTime(page.serverTime);
    if (page.lastSequence <= getLastSequence()) markCurrent(page);
  }

  function handleStatus(status: RoomStatus | undefined): void {
    if (status !== undefined && status.lastSequence <= getLastSequence()) markCurrent(status);
    else resynchronizeRoom();
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'heartbeat' && isJoined) {
      handleStatus(message.rooms.find((status) => status.auctionId === auctionId));
    } else if (message.type === 'roomEvents' && message.auctionId === auctionId) {
      store.setValue(appendEvents(store.getValue(), message.events));
    } else if (message.type === 'roomJoined' && message.auctionId === auctionId) {
      isJoined = true;
      serverClock.recordServerTime(message.serverTime);
      handleStatus(message);
    }
  }

  const unsubscribeFromMessages = socket.subscribeToMessages(handleMessage);
  const unsubscribeFromConnection = socket.subscribeToConnection((isConnected) => {
    if (isConnected) joinRoom();
    else if (isJoined) resynchronizeRoom();
  });
  const pollTimer = setInterval(() => void pollEvents(), POLL_INTERVAL_MS);
  if (socket.isConnected()) joinRoom();
  else void pollEvents();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    unsubscribeFromMessages();
    unsubscribeFromConnection();
    socket.sendMessage({ type: 'leaveRoom', auctionId });
    markReconnecting();
  };
}
