import { DAY_MS, HOUR_MS } from '@chit/domain';

import type { Translator } from './i18n.ts';

/** Describes the age of a queue's oldest item at `nowMs`. Returns undefined for an empty queue. */
export function describeQueueAge(
  t: Translator,
  oldestAt: Date | string | null,
  nowMs: number,
): string | undefined {
  if (oldestAt === null) return undefined;
  const ageMs = nowMs - new Date(oldestAt).getTime();
  if (ageMs < HOUR_MS) return t('operatorHome.oldest.recent');
  if (ageMs < DAY_MS) return t('operatorHome.oldest.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('operatorHome.oldest.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Returns undefined when no item of the queue is urgent. */
export function describeQueueUrgency(
  t: Translator,
  { blockingCount = 0, lateCount = 0 }: { blockingCount?: number; lateCount?: number },
): string | undefined {
  if (blockingCount > 0) return t('operatorHome.blockingPayments', { count: blockingCount });
  if (lateCount > 0) return t('operatorHome.latePrizes', { lateCount });
  return undefined;
}
