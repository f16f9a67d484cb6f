import type { ReportError } from '@/core/services'

const FIRST_WAIT_MS = 2000
const LONGEST_WAIT_MS = 5 * 60_000

/**
 * Returns a function that asks for `job` to be run. Runs never overlap: asking during one
 * leads to one more. A failed run is tried again, after twice as long each time. The function's
 * promise resolves once the job has had its try, whether or not that worked.
 */
export function retrying(
  job: () => Promise<void>,
  signal: AbortSignal,
  reportError: ReportError,
): () => Promise<void> {
  let running = false
  let latestRun = Promise.resolve()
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
    if (askedAgain) await ask()
  }

  function ask(): Promise<void> {
    if (running) askedAgain = true
    else if (!signal.aborted) latestRun = run()
    return latestRun
  }
  return ask
}
