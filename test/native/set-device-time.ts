/** Makes `Date` in the app continue from `time`. Timers stay real, because the network is real. */
export function setDeviceTime(time: Date): void {
  jest.useFakeTimers({
    now: time.getTime(),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
