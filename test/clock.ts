/** Thursday 7 January 2027, 10:00, in whichever time zone the tests run. */
export const NOW = new Date(2027, 0, 7, 10);

/** Sets the date and leaves timers real, for tests that render nothing. */
export function setDate(now: Date = NOW): void {
  jest.useFakeTimers({
    now,
    doNotFake: [
      'clearImmediate',
      'clearTimeout',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
    ],
  });
}
