import { analyzeReply, analyzeRequest } from '@broodbook/domain/varroaAnalysis'
import { ApiError, notFound } from '../http/ApiError'
import { fairQueue } from '../http/fairQueue'
import type { Routes } from '../services'

const ANALYSES_PER_MINUTE = 200
const QUEUE_LIMITS = { running: 2, perAccount: 100, total: 200 }

function noBoard(): ApiError {
  return new ApiError(422, 'no_board', 'No board can be seen. Take a sharp photo in good light.')
}

export const varroaRoutes: Routes = async (app, { photoStore, miteDetector }) => {
  const enqueue = fairQueue(QUEUE_LIMITS)

  app.post(
    '/varroa/analyze',
    {
      config: { rateLimit: { max: ANALYSES_PER_MINUTE } },
      schema: { body: analyzeRequest, response: { 200: analyzeReply } },
    },
    ({ ownerId, body }) =>
      // The photo is read in its turn, so that a waiting request holds next to no memory.
      enqueue(ownerId, async () => {
        const photo = await photoStore.get(ownerId, body.photoKey)
        if (!photo) throw notFound()
        const analysis = await miteDetector.analyze(photo)
        if (!analysis) throw noBoard()
        return analysis
      }),
  )
}
