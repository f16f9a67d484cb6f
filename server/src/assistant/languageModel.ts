import { MODEL_TIMEOUT_MS } from '@broodbook/domain/assistant'
import axios, { type AxiosError, type AxiosResponse } from 'axios'
import { z } from 'zod'
import { webAddress } from '../addresses'
import { whyUnanswered } from '../http/whyUnanswered'
import { ModelFailed, readReply } from './modelReply'

export { ModelFailed }

export interface Prompt<Reply> {
  rules: string
  input: string
  reply: z.ZodType<Reply>
}

export interface LanguageModel {
  /** The most that one prompt may take. */
  promptTokens: number
  /** For all the calls that one question needs. */
  timeoutMs: number
  complete<Reply>(prompt: Prompt<Reply>, signal: AbortSignal): Promise<Reply>
}

export const modelSettings = z.object({
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  // With the reply, the default fits a context of 4,096 tokens, past which Ollama silently cuts.
  MODEL_PROMPT_TOKENS: z.coerce
    .number('must be a number')
    .int()
    .min(2000, 'must be 2000 or more')
    .default(3000),
  MODEL_REPLY_TOKENS: z.coerce
    .number('must be a number')
    .int()
    .min(100, 'must be 100 or more')
    .optional(),
  MODEL_REASONING_EFFORT: z.string().optional(),
})

type ModelSettings = z.output<typeof modelSettings>

/** llama.cpp and Ollama let a model think unless told not to, and its thoughts use up the reply. */
function usualTuning(settings: ModelSettings): object {
  return {
    temperature: 0,
    max_tokens: settings.MODEL_REPLY_TOKENS ?? 700,
    reasoning_effort: settings.MODEL_REASONING_EFFORT ?? 'none',
  }
}

/** Each of OpenAI's models refuses some of the usual tuning. This limit leaves room to think. */
function openAiTuning(settings: ModelSettings): object {
  return {
    max_completion_tokens: settings.MODEL_REPLY_TOKENS ?? 8000,
    reasoning_effort: settings.MODEL_REASONING_EFFORT,
  }
}

function refusesTuning({ status, data }: AxiosResponse): boolean {
  const refusal = /(Unsupported|Unrecognized)[^"]*(temperature|max_tokens|reasoning_effort)/
  return status === 400 && refusal.test(JSON.stringify(data))
}

function requestFor({ rules, input, reply }: Prompt<unknown>): object {
  return {
    stream: false,
    messages: [
      { role: 'system', content: rules },
      { role: 'user', content: input },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(reply) },
    },
  }
}

/** Speaks to any OpenAI-compatible server. Null when the operator has named none. */
export function languageModelFrom(settings: ModelSettings): LanguageModel | null {
  const { MODEL_URL, MODEL_NAME, MODEL_KEY } = settings
  if (!MODEL_URL) return null
  if (!MODEL_NAME) throw new Error('MODEL_NAME is not set, and MODEL_URL needs it.')
  const client = axios.create({
    baseURL: MODEL_URL,
    headers: MODEL_KEY ? { Authorization: `Bearer ${MODEL_KEY}` } : {},
    maxContentLength: 1024 * 1024,
    maxRedirects: 0,
    validateStatus: null,
  })
  // Only a refusal tells, since OpenAI's models are served under many addresses and names.
  let isOpenAi = false

  async function post(prompt: Prompt<unknown>, signal: AbortSignal): Promise<AxiosResponse> {
    const tuning = isOpenAi ? openAiTuning : usualTuning
    const body = { model: MODEL_NAME, ...requestFor(prompt), ...tuning(settings) }
    const response = await client
      .post('/chat/completions', body, { signal })
      .catch((error: AxiosError) => {
        throw new ModelFailed(`Its server gave ${whyUnanswered(error)}`)
      })
    if (tuning === openAiTuning || !refusesTuning(response)) return response
    isOpenAi = true
    return post(prompt, signal)
  }

  return {
    promptTokens: settings.MODEL_PROMPT_TOKENS,
    timeoutMs: MODEL_TIMEOUT_MS,
    complete: async (prompt, signal) => readReply(await post(prompt, signal), prompt.reply),
  }
}
