import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createRecentChanges } from './recent-changes.ts';

beforeEach(() => vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => vi.useRealTimers());

test("counts from the user's own latest change", () => {
  const recentChanges = createRecentChanges();
  vi.advanceTimersByTime(5000);

  recentChanges.recordChange('first-user');
  vi.advanceTimersByTime(300);
  recentChanges.recordChange('second-user');

  expect(recentChanges.getUnchangedMs('first-user')).toBe(300);
});

test('counts from the latest reset for a user without a recorded change', () => {
  const recentChanges = createRecentChanges();
  vi.advanceTimersByTime(5000);

  recentChanges.resetChanges();
  vi.advanceTimersByTime(300);

  expect(recentChanges.getUnchangedMs('first-user')).toBe(300);
});
