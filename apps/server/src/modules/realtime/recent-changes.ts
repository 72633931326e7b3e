/** Bounds the memory. Forgetting the changes costs a phone at most one repeated request. */
const MAXIMUM_USER_COUNT = 20_000;

/** Remembers whose data changed lately, so that a phone that connects repeats no current request. */
export function createRecentChanges() {
  const changeTimesByUserId = new Map<string, number>();
  let resetAtMs = performance.now();

  /** Treats every user's data as changed now. Call it when events may have been missed. */
  function resetChanges(): void {
    changeTimesByUserId.clear();
    resetAtMs = performance.now();
  }

  return {
    resetChanges,

    recordChange(userId: string): void {
      changeTimesByUserId.set(userId, performance.now());
      if (changeTimesByUserId.size > MAXIMUM_USER_COUNT) resetChanges();
    },

    getUnchangedMs: (userId: string) =>
      Math.floor(performance.now() - (changeTimesByUserId.get(userId) ?? resetAtMs)),
  };
}
