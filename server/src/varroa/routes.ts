import {
  analyzeReply,
  analyzeRequest,
  MAX_PIECE_BYTES,
  MAX_PIECES,
  piecesReply,
} from '@broodbook/domain/varroaAnalysis'
import multipart from '@fastify/multipart'
import { ApiError, notFound } from '../http/ApiError'
import { fairQueue } from '../http/fairQueue'
import { queueLargeBodies } from '../http/largeBodies'
import { cleanPhoto } from '../media/cleanPhoto'
import type { Routes } from '../services'
import { readPieces } from './readPieces'

const ANALYSES_PER_MINUTE = 200
const QUEUE_LIMITS = { running: 2, perAccount: 100, total: 200 }

function noBoard(): ApiError {
  return new ApiError(422, 'no_board', 'No board can be seen. Take a sharp photo in good light.')
}

export const varroaRoutes: Routes = async (app, { photoStore, miteDetector }) => {
  const enqueue = fairQueue(QUEUE_LIMITS)
  queueLargeBodies(app)
  await app.register(multipart, {
    limits: { fileSize: MAX_PIECE_BYTES, files: MAX_PIECES, fields: 0 },
  })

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
        const [analysis] = await miteDetector.analyze([photo])
        if (!analysis) throw noBoard()
        // An app that ignores the doubt would show this as a clean board, with no review.
        if (analysis.doubt && analysis.count === 0 && !body.showsDoubt) throw noBoard()
        return analysis
      }),
  )

  app.post(
    '/varroa/analyze-pieces',
    {
      config: { rateLimit: { max: ANALYSES_PER_MINUTE / MAX_PIECES } },
      schema: { consumes: ['multipart/form-data'], response: { 200: piecesReply } },
    },
    async (request) => {
      const files = await readPieces(request)
      const pieces = await enqueue(request.ownerId, async () =>
        miteDetector.analyze(await Promise.all(files.map(cleanPhoto))),
      )
      if (pieces.every((piece) => piece === null)) throw noBoard()
      return { pieces }
    },
  )
}
