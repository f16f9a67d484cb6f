import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import type { Handlers } from './calls'

const POINTS = [
  { x: 0.2, y: 0.3, confidence: 0.95 },
  { x: 0.6, y: 0.4, confidence: 0.55 },
  { x: 0.4, y: 0.8, confidence: 0.8 },
]

const ANALYSIS: Analysis = { points: POINTS, count: POINTS.length }

export const varroaHandlers: Handlers = {
  'POST /varroa/analyze': () => ANALYSIS,
  'POST /varroa/analyze-pieces': ({ body }) => ({
    pieces: (body as FormData).getAll('file').map(() => ANALYSIS),
  }),
}
