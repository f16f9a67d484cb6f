import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import { analyzePhoto } from './vision/analyzePhoto'
import { loadNetworks } from './vision/networks'

/** One for each photo, after an empty one that says the networks are loaded. */
export interface Answer {
  analysis: Analysis | null
  failure?: Error
}

function answer(message: Answer): void {
  if (process.connected) process.send?.(message)
}

const networks = await loadNetworks()

process.on('message', (photo: Buffer) => {
  analyzePhoto(networks, photo).then(
    (analysis) => answer({ analysis }),
    (failure: Error) => answer({ analysis: null, failure }),
  )
})
answer({ analysis: null })
