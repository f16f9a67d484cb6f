import { partition } from 'es-toolkit/array/partition'
import { noop } from 'es-toolkit/function/noop'
import { z } from 'zod'
import type { Diagnostics, KeyValueStore } from '@/core/services'
import { describeError } from './describeError'

const KEY = 'errors'
const MAX_KEPT = 200

const keptError = z.object({ lastAt: z.string(), times: z.int(), text: z.string() })

type KeptError = z.output<typeof keptError>

async function load(storage: KeyValueStore): Promise<KeptError[]> {
  return z.array(keptError).parse(JSON.parse((await storage.getItem(KEY)) ?? '[]'))
}

/** A repeat is only counted, or a day without signal would push out every other error. */
function withNewest(kept: KeptError[], text: string): KeptError[] {
  const [[same], others] = partition(kept, (one) => one.text === text)
  const newest = { lastAt: new Date().toISOString(), times: (same?.times ?? 0) + 1, text }
  return [newest, ...others].slice(0, MAX_KEPT)
}

/**
 * Keeps the latest errors outside the journal, which may be the thing that cannot be opened.
 * `heading` names the app's version and the phone's system.
 */
export function keepErrors(storage: KeyValueStore, heading: string): Diagnostics {
  let kept = load(storage).catch((): KeptError[] => [])

  return {
    reportError(during, error) {
      const text = [`During: ${during}`, ...describeError(error)].join('\n')
      kept = kept.then(async (before) => {
        const after = withNewest(before, text)
        // On a full phone the errors stay in memory, and are stored with the next one.
        await storage.setItem(KEY, JSON.stringify(after)).catch(noop)
        return after
      })
    },
    async readDiagnostics() {
      const errors = (await kept).map(({ lastAt, times, text }) => `${lastAt} (${times}×)\n${text}`)
      return [heading, `Errors kept: ${errors.length}`, ...errors].join('\n\n')
    },
  }
}
