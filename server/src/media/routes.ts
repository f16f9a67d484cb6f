import { MAX_UPLOAD_BYTES, photoRef } from '@broodbook/domain/media'
import multipart from '@fastify/multipart'
import { notFound } from '../http/ApiError'
import { fairQueue } from '../http/fairQueue'
import { queueLargeBodies } from '../http/largeBodies'
import type { Routes } from '../services'
import { cleanPhoto } from './cleanPhoto'
import { keepPhoto } from './keepPhoto'
import { readUpload } from './readUpload'

const UPLOADS_PER_MINUTE = 300
/** Decoding a progressive JPEG of 50 megapixels takes 300 MB. */
const DECODING = { running: 1, perAccount: 100, total: 500 }

export const mediaRoutes: Routes = async (app, services) => {
  const inTurn = fairQueue(DECODING)
  queueLargeBodies(app)
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 4 } })

  app.post(
    '/media',
    {
      config: { rateLimit: { max: UPLOADS_PER_MINUTE } },
      schema: { consumes: ['multipart/form-data'], response: { 200: photoRef } },
    },
    async (request) => {
      const { key, file } = await readUpload(request)
      const jpeg = await inTurn(request.ownerId, () => cleanPhoto(file))
      await keepPhoto(services, request.ownerId, key, jpeg)
      return { key }
    },
  )

  app.get('/media/:key', { schema: { params: photoRef } }, async ({ ownerId, params }, reply) => {
    const jpeg = await services.photoStore.get(ownerId, params.key)
    if (!jpeg) throw notFound()
    return reply.type('image/jpeg').send(jpeg)
  })
}
