import { MODEL_TIMEOUT_MS } from '@broodbook/domain/assistant'
import axios, { isAxiosError } from 'axios'
import { z } from 'zod'
import { webAddress } from '../addresses'

const REPLY_TOKENS = 700

/** Its message is safe to log: it holds no key and none of the keeper's words. */
export class ModelFailed extends Error {}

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
  MODEL_REASONING_EFFORT: z.string().optional(),
})

const choice = z.object({
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length'),
  message: z.object({ content: z.string() }),
})
const completion = z.object({ choices: z.tuple([choice], z.unknown()) })

function requestFor({ rules, input, reply }: Prompt<unknown>): object {
  return {
    stream: false,
    temperature: 0,
    max_tokens: REPLY_TOKENS,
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

function contentOf(body: unknown): unknown {
  const { content } = completion.parse(body).choices[0].message
  return JSON.parse(content.replace(/^\s*<think>.*?<\/think>/s, ''))
}

/** Speaks to any OpenAI-compatible server. Null when the operator has named none. */
export function languageModelFrom(settings: z.output<typeof modelSettings>): LanguageModel | null {
  const { MODEL_URL, MODEL_NAME, MODEL_KEY, MODEL_REASONING_EFFORT } = settings
  if (!MODEL_URL) return null
  if (!MODEL_NAME) throw new Error('MODEL_NAME is not set, and MODEL_URL needs it.')
  const client = axios.create({
    baseURL: MODEL_URL,
    headers: MODEL_KEY ? { Authorization: `Bearer ${MODEL_KEY}` } : {},
    maxContentLength: 1024 * 1024,
    maxRedirects: 0,
  })

  return {
    promptTokens: settings.MODEL_PROMPT_TOKENS,
    timeoutMs: MODEL_TIMEOUT_MS,
    async complete(prompt, signal) {
      const body = {
        ...requestFor(prompt),
        model: MODEL_NAME,
        reasoning_effort: MODEL_REASONING_EFFORT,
      }
      try {
        const { data } = await client.post('/chat/completions', body, { signal })
        return prompt.reply.parse(contentOf(data))
      } catch (error) {
        throw new ModelFailed(isAxiosError(error) ? error.message : 'Cut-off or malformed reply')
      }
    },
  }
}
