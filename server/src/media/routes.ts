import { MAX_UPLOAD_BYTES, photoRef } from '@broodbook/domain/media'
import multipart from '@fastify/multipart'
import { lockAccount } from '../accounts/accounts'
import { notFound } from '../http/ApiError'
import type { Routes } from '../services'
import { cleanPhoto } from './cleanPhoto'
import { readUpload } from './readUpload'

const UPLOADS_PER_MINUTE = 300

export const mediaRoutes: Routes = async (app, { database, photoStore }) => {
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 4 } })

  app.post(
    '/media',
    {
      config: { rateLimit: { max: UPLOADS_PER_MINUTE } },
      schema: { consumes: ['multipart/form-data'], response: { 200: photoRef } },
    },
    async (request) => {
      const { key, file } = await readUpload(request)
      const jpeg = await cleanPhoto(file)
      await database.transaction(async (sql) => {
        await lockAccount(sql, request.ownerId)
        await sql.query(
          `insert into photos (owner_id, key) values ($1, $2)
           on conflict (owner_id, key) do update set uploaded_at = now()`,
          [request.ownerId, key],
        )
        await photoStore.put(request.ownerId, key, jpeg)
      })
      return { key }
    },
  )

  app.get('/media/:key', { schema: { params: photoRef } }, async ({ ownerId, params }, reply) => {
    const jpeg = await photoStore.get(ownerId, params.key)
    if (!jpeg) throw notFound()
    return reply.type('image/jpeg').send(jpeg)
  })
}
