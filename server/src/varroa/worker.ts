import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import { analyzePhoto } from './vision/analyzePhoto'
import { loadNetworks } from './vision/networks'

/** One for each photo, after an empty one that says the networks are loaded. */
export interface Answer {
  analyses: (Analysis | null)[]
  failure?: Error
}

function answer(message: Answer): void {
  if (process.connected) process.send?.(message)
}

const networks = await loadNetworks()

process.on('message', (pieces: Buffer[]) => {
  analyzePhoto(networks, pieces).then(
    (analyses) => answer({ analyses }),
    (failure: Error) => answer({ analyses: [], failure }),
  )
})
answer({ analyses: [] })
