export interface Gate {
  /** How many have come to the gate so far. */
  arrivals: number
  /** Waits until the gate is opened. */
  pass(): Promise<void>
  open(): void
}

/** Holds work up for as long as a test likes, so that the test needs no clock. */
export function newGate(): Gate {
  let open = (): void => undefined
  const opened = new Promise<void>((resolve) => (open = resolve))
  const gate: Gate = {
    arrivals: 0,
    pass() {
      gate.arrivals += 1
      return opened
    },
    open,
  }
  return gate
}

/** For `expect.poll`, on a machine of any speed. */
export const PATIENTLY = { timeout: 60_000 }
