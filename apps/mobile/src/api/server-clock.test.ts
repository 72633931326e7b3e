import { createServerClock } from './server-clock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-09T12:29:50Z') }));
afterEach(() => jest.useRealTimers());

test("follows the server when the phone's clock is 10 s slow", () => {
  const clock = createServerClock();

  clock.recordServerTime('2027-01-09T12:30:00Z');
  jest.advanceTimersByTime(2000);

  expect(clock.getTimeMs()).toBe(Date.parse('2027-01-09T12:30:02Z'));
});

test("ignores a change of the phone's clock", () => {
  const clock = createServerClock();
  clock.recordServerTime('2027-01-09T12:30:00Z');

  jest.setSystemTime(Date.parse('2027-01-09T18:00:00Z'));

  expect(clock.getTimeMs()).toBe(Date.parse('2027-01-09T12:30:00Z'));
});

test('ignores a delayed sample', () => {
  const clock = createServerClock();
  clock.recordServerTime('2027-01-09T12:30:00Z');
  jest.advanceTimersByTime(7000);

  clock.recordServerTime('2027-01-09T12:30:03Z');

  expect(clock.getTimeMs()).toBe(Date.parse('2027-01-09T12:30:07Z'));
});

test("follows the phone's clock after its samples are discarded", () => {
  const clock = createServerClock();
  clock.recordServerTime('2027-01-09T12:30:00Z');

  clock.discardSamples();
  jest.setSystemTime(Date.parse('2027-01-10T08:00:00Z'));

  expect(clock.getTimeMs()).toBe(Date.parse('2027-01-10T08:00:00Z'));
});
