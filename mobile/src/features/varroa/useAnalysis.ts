import type { BoardPhoto } from '@broodbook/domain/varroa'
import pLimit from 'p-limit'
import { useState } from 'react'
import { Unreachable } from '@/core/api'
import { useAccount } from '@/core/session'
import { findMites, type Findings } from './findMites'

export interface Analysis {
  analysing: boolean
  /** Why a photo's last analysis failed, by its key. */
  failures: Map<string, unknown>
}

/** Analyses photos in turn. One that fails does not hold up the rest. */
export function useAnalysis(
  onFound: (key: string, findings: Findings) => void,
): [Analysis, analyse: (photos: BoardPhoto[]) => Promise<void>] {
  const account = useAccount()
  const [inTurn] = useState(() => pLimit(1))
  const [running, setRunning] = useState(0)
  const [failures, setFailures] = useState<[key: string, error: unknown][]>([])

  async function analyse(photos: BoardPhoto[]): Promise<void> {
    setRunning((count) => count + 1)
    setFailures((all) => all.filter(([failed]) => !photos.some(({ key }) => key === failed)))
    for (const [index, photo] of photos.entries()) {
      try {
        onFound(photo.key, await inTurn(findMites, account, photo))
      } catch (error) {
        // With no signal, each of the rest would only wait as long and fail too.
        const isOffline = error instanceof Unreachable
        for (const { key } of isOffline ? photos.slice(index) : [photo]) {
          setFailures((all) => [...all, [key, error]])
        }
        if (isOffline) break
      }
    }
    setRunning((count) => count - 1)
  }

  return [{ analysing: running > 0, failures: new Map(failures) }, analyse]
}
