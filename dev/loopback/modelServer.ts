import { startService, type Answered, type Asked, type Service } from './service'

export type Scripted = Answered | 'silence'

/** An OpenAI-compatible server that gives the replies in its script, in order. */
export interface ModelServer extends Service {
  script: Scripted[]
}

export function completion(content: string | object, finishReason = 'stop'): Answered {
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

type Answering = (asked: Asked) => Answered

/** How many tokens these models think for before they answer. */
const THOUGHT_TOKENS = 1500

const tuningOf = ({ body }: Asked): Record<string, unknown> => Object(body)

function afterThinking(reply: object, limit: unknown): Answered {
  return Number(limit) <= THOUGHT_TOKENS ? completion('', 'length') : completion(reply)
}

/** Ollama or llama.cpp, where a model thinks unless the request says not to. Some always do. */
export function likeLocalServer(reply: object, { alwaysThinks = false } = {}): Answering {
  return (asked) => {
    const { reasoning_effort, max_tokens } = tuningOf(asked)
    const thinks = alwaysThinks || reasoning_effort !== 'none'
    return thinks ? afterThinking(reply, max_tokens) : completion(reply)
  }
}

function refusal(message: string, param: string | null, code: string | null): Answered {
  return { status: 400, json: { error: { message, type: 'invalid_request_error', param, code } } }
}

function unsupported(what: 'parameter' | 'value', param: string): Answered {
  return refusal(`Unsupported ${what}: '${param}'`, param, `unsupported_${what}`)
}

export function likeOpenAiReasoning(reply: object): Answering {
  return (asked) => {
    const { max_tokens, max_completion_tokens, temperature = 1, reasoning_effort } = tuningOf(asked)
    if (max_tokens) return unsupported('parameter', 'max_tokens')
    if (temperature !== 1) return unsupported('value', 'temperature')
    if (reasoning_effort === 'none') return unsupported('value', 'reasoning_effort')
    return afterThinking(reply, max_completion_tokens)
  }
}

export function likeOpenAiWithoutReasoning(reply: object): Answering {
  return (asked) =>
    tuningOf(asked).reasoning_effort
      ? refusal('Unrecognized request argument supplied: reasoning_effort', null, null)
      : completion(reply)
}
