import type { ReportError } from '@/core/services'

const FIRST_WAIT_MS = 2000
const LONGEST_WAIT_MS = 5 * 60_000

/**
 * Returns a function that asks for `job` to be run. Runs never overlap: asking during one
 * leads to one more. A failed run is tried again, after twice as long each time.
 */
export function retrying(
  job: () => Promise<void>,
  signal: AbortSignal,
  reportError: ReportError,
): () => void {
  let running = false
  let askedAgain = false
  let waitMs = FIRST_WAIT_MS
  let retry: ReturnType<typeof setTimeout> | undefined
  signal.addEventListener('abort', () => clearTimeout(retry))

  async function run(): Promise<void> {
    running = true
    askedAgain = false
    clearTimeout(retry)
    try {
      await job()
      waitMs = FIRST_WAIT_MS
    } catch (error) {
      if (signal.aborted) return
      reportError('sync', error)
      retry = setTimeout(ask, waitMs)
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS)
    }
    running = false
    if (askedAgain) ask()
  }

  function ask(): void {
    if (signal.aborted) return
    if (running) askedAgain = true
    else void run()
  }
  return ask
}
