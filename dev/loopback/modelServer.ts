import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

export type Scripted = { status: number; body: unknown } | 'silence'

interface ModelRequest {
  path?: string
  authorization?: string
  body: { messages: { role: string; content: string }[] }
}

/** An OpenAI-compatible server that gives the replies in its script, in order. */
export interface ModelServer {
  url: string
  script: Scripted[]
  requests: ModelRequest[]
  stop(): void
}

export function completion(content: string | object, finishReason = 'stop'): Scripted {
  const text = typeof content === 'string' ? content : JSON.stringify(content)
  const message = { role: 'assistant', content: text }
  return {
    status: 200,
    body: {
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: finishReason, message }],
    },
  }
}

export async function startModelServer(): Promise<ModelServer> {
  const script: Scripted[] = []
  const requests: ModelRequest[] = []
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ModelRequest['body']
    requests.push({ path: request.url, authorization: request.headers.authorization, body })
    const next = script.shift() ?? { status: 500, body: { error: 'The script has run out' } }
    if (next === 'silence') return
    response.writeHead(next.status, { 'Content-Type': 'application/json' })
    response.end(JSON.stringify(next.body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    script,
    requests,
    stop: () => server.close().closeAllConnections(),
  }
}
