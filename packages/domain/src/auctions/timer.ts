export const DEFAULT_AUCTION_DURATION_SECONDS = 300;
export const TIMER_RESET_MS = 30_000;
export const MAXIMUM_TIMER_RESET_COUNT = 10;

/** A bid at exactly `endsAt` is late. */
export function hasAuctionEnded(endsAt: Date, now: Date): boolean {
  return now.getTime() >= endsAt.getTime();
}

/** Returns the new end time if a bid at `bidAt` resets the timer, otherwise null. */
export function calculateTimerReset(
  { endsAt, resetCount }: { endsAt: Date; resetCount: number },
  bidAt: Date,
): Date | null {
  if (hasAuctionEnded(endsAt, bidAt) || resetCount >= MAXIMUM_TIMER_RESET_COUNT) return null;
  const remainingMs = endsAt.getTime() - bidAt.getTime();
  return remainingMs < TIMER_RESET_MS ? new Date(bidAt.getTime() + TIMER_RESET_MS) : null;
}
