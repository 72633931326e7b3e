import { createObservable } from '../../../device/observable';
import { applySnapshot, createRoomState } from './room-state';
import { synchronizeRoom } from './synchronize-room';

const auctionId = 'auction-1';
const serverTime = '2027-01-09T12:30:00.000Z';
const SNAPSHOT = {
  id: auctionId,
  lastSequence: 0,
  bidCount: 0,
  topTicketNumbers: [],
  result: null,
};

function buildBids(...sequences: number[]) {
  return sequences.map((sequence) => ({
    type: 'bid',
    sequence,
    ticketNumber: 1,
    discountPaise: sequence * 500_00,
  }));
}

/** A joined room whose polls stay pending until `respondToPoll` is called. */
function joinRoom() {
  const store = createObservable(createRoomState(SNAPSHOT));
  const messages = createObservable(null);
  const pollResolvers = [];
  synchronizeRoom(store, {
    api: { sendRequest: () => new Promise((resolve) => pollResolvers.push(resolve)) },
    socket: {
      isConnected: () => true,
      sendMessage: jest.fn(),
      subscribeToMessages: messages.subscribe,
      subscribeToConnection: jest.fn(),
    },
    serverClock: { recordServerTime: jest.fn() },
  });
  messages.setValue({
    type: 'roomJoined',
    auctionId,
    serverTime,
    lastSequence: 0,
    presentCount: 1,
  });

  return {
    getRoom: store.getValue,
    receiveEvents: (events) => messages.setValue({ type: 'roomEvents', auctionId, events }),
    receiveHeartbeat: (lastSequence: number) =>
      messages.setValue({
        type: 'heartbeat',
        rooms: [{ auctionId, lastSequence, presentCount: 1 }],
      }),
    async respondToPoll(page) {
      pollResolvers.shift()({ serverTime, presentCount: 1, ...page });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('reports a silent socket within 10 s', () => {
  const { getRoom } = joinRoom();

  jest.advanceTimersByTime(10_000);

  expect(getRoom().connection).toBe('reconnecting');
});

test('reports a heartbeat that is ahead of the received events', () => {
  const { getRoom, receiveHeartbeat } = joinRoom();

  receiveHeartbeat(1);

  expect(getRoom().connection).toBe('reconnecting');
});

test('keeps the same state object when a heartbeat changes nothing', () => {
  const { getRoom, receiveHeartbeat } = joinRoom();
  const expected = getRoom();

  receiveHeartbeat(0);

  expect(getRoom()).toBe(expected);
});

test('lists overlapping and early events once, in order', async () => {
  const { getRoom, receiveEvents, receiveHeartbeat, respondToPoll } = joinRoom();
  receiveHeartbeat(4);

  receiveEvents(buildBids(1, 2));
  receiveEvents(buildBids(4));
  await respondToPoll({ events: buildBids(1, 2, 3, 4), lastSequence: 4 });

  expect(getRoom().events).toEqual(buildBids(1, 2, 3, 4));
});

test('stays reconnecting while a poll has further pages', async () => {
  const { getRoom, receiveHeartbeat, respondToPoll } = joinRoom();
  receiveHeartbeat(2);

  await respondToPoll({ events: buildBids(1), lastSequence: 2 });

  expect(getRoom().connection).toBe('reconnecting');
});

test('stays reconnecting when the response to a poll is 10 s old', async () => {
  const { getRoom, receiveHeartbeat, respondToPoll } = joinRoom();
  receiveHeartbeat(1);
  jest.advanceTimersByTime(10_000);

  await respondToPoll({ events: buildBids(1), lastSequence: 1 });

  expect(getRoom().connection).toBe('reconnecting');
});

test('applies the received events to an older snapshot', () => {
  const { getRoom, receiveEvents } = joinRoom();
  receiveEvents(buildBids(1, 2));

  const { auction } = applySnapshot(getRoom(), { ...SNAPSHOT, lastSequence: 1, bidCount: 1 });

  expect(auction).toMatchObject({ bidCount: 2, topDiscountPaise: 1_000_00 });
});
