import { bucketStore } from '@broodbook/server/media/bucketStore'
import type { PhotoStore } from '@broodbook/server/media/photoStore'
import fastify from 'fastify'

const KEYS_PER_PAGE = 1000

export interface LoopbackBucket {
  url: string
  /** The real adapter, on this bucket. */
  photoStore: PhotoStore
  objects: Map<string, Buffer>
  keysOf(ownerId: string): string[]
  /** What to wait for before a call, by HTTP method. If it throws, the call is denied. */
  before: Record<string, (() => unknown) | undefined>
  stop(): Promise<void>
}

interface ObjectCall {
  Params: { '*': string }
  Body: Buffer
}

function listing(keys: string[]): string {
  const page = keys.slice(0, KEYS_PER_PAGE)
  const isCut = keys.length > page.length
  const next = isCut ? `<NextContinuationToken>${page.at(-1)}</NextContinuationToken>` : ''
  const contents = page.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('')
  return `<ListBucketResult><IsTruncated>${isCut}</IsTruncated>${next}${contents}</ListBucketResult>`
}

/** The five S3 calls that the server makes, on a bucket named `photos` that can be slowed down. */
export async function startBucket(): Promise<LoopbackBucket> {
  const app = fastify({ forceCloseConnections: true, bodyLimit: 16 * 1024 * 1024 })
  const objects = new Map<string, Buffer>()
  const hooks: Pick<LoopbackBucket, 'before'> = { before: {} }
  const keysOf = (prefix: string): string[] =>
    [...objects.keys()].filter((key) => key.startsWith(prefix)).sort()

  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))
  app.addHook('preHandler', async ({ method }) => void (await hooks.before[method]?.()))
  app.setErrorHandler((_error, _request, reply) =>
    reply.status(403).send('<Error><Code>AccessDenied</Code></Error>'),
  )

  app.get<{ Querystring: Record<string, string> }>('/photos/', async ({ query }) =>
    listing(keysOf(query.prefix ?? '').filter((key) => key > (query['continuation-token'] ?? ''))),
  )
  app.put<ObjectCall>('/photos/*', ({ params, body }, reply) => {
    objects.set(params['*'], body)
    return reply.send()
  })
  app.get<ObjectCall>('/photos/*', ({ params }, reply) => {
    const object = objects.get(params['*'])
    return reply.status(object ? 200 : 404).send(object ?? '<Error><Code>NoSuchKey</Code></Error>')
  })
  app.delete<ObjectCall>('/photos/*', ({ params }, reply) => {
    objects.delete(params['*'])
    return reply.status(204).send()
  })

  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  const photoStore = await bucketStore({
    url,
    name: 'photos',
    region: 'us-east-1',
    accessKeyId: 'test',
    secretAccessKey: 'test',
  })
  return Object.assign(hooks, { url, photoStore, objects, keysOf, stop: () => app.close() })
}
