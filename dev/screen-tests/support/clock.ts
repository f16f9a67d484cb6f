/** Stops the clock at a local time, and leaves the timers running. End it with `jest.useRealTimers`. */
export function setClock(time: string): void {
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  })
}
