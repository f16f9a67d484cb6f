import { startService, type Answered, type Service } from './service'

export type Scripted = Answered | 'silence'

/** An OpenAI-compatible server that gives the replies in its script, in order. */
export interface ModelServer extends Service {
  script: Scripted[]
}

export function completion(content: string | object, finishReason = 'stop'): Scripted {
  const text = typeof content === 'string' ? content : JSON.stringify(content)
  const message = { role: 'assistant', content: text }
  const choices = [{ index: 0, finish_reason: finishReason, message }]
  return { json: { object: 'chat.completion', choices } }
}

export async function startModelServer(): Promise<ModelServer> {
  const script: Scripted[] = []
  const service = await startService(() => {
    const next = script.shift() ?? { status: 500, json: { error: 'The script has run out' } }
    return next === 'silence' ? new Promise(() => undefined) : next
  })
  return { ...service, url: `${service.url}/v1`, script }
}
