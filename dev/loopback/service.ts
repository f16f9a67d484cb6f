import type { IncomingHttpHeaders } from 'node:http'
import fastify from 'fastify'

export interface Asked {
  path: string
  query: Record<string, string>
  headers: IncomingHttpHeaders
  body: unknown
}

export interface Answered {
  status?: number
  headers?: Record<string, string>
  json?: unknown
  /** Sent as it is, in place of `json`. */
  text?: string
}

export interface Service {
  url: string
  asked: Asked[]
  /** A test may replace it. */
  answer(asked: Asked): Answered | Promise<Answered>
  stop(): Promise<void>
}

/** An outside service on a loopback port, for a real adapter to call. */
export async function startService(answer: Service['answer']): Promise<Service> {
  const app = fastify({ forceCloseConnections: true })
  const service: Service = { url: '', asked: [], answer, stop: () => app.close() }

  app.all<{ Querystring: Asked['query'] }>('*', async ({ url, query, headers, body }, reply) => {
    const asked = { path: new URL(url, service.url).pathname, query, headers, body }
    service.asked.push(asked)
    const answered = await service.answer(asked)
    return reply
      .status(answered.status ?? 200)
      .headers({ 'content-type': 'application/json', ...answered.headers })
      .send(answered.text ?? JSON.stringify(answered.json))
  })
  service.url = await app.listen({ host: '127.0.0.1', port: 0 })
  return service
}
