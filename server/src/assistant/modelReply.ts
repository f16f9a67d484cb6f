import type { AxiosResponse } from 'axios'
import { attempt, compact } from 'es-toolkit'
import { z } from 'zod'

/** Its message is safe to log: it holds no key and none of the keeper's words. */
export class ModelFailed extends Error {}

const choice = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
})
const completion = z.object({ choices: z.tuple([choice], z.unknown()) })

// An error's own message is left out, since it can quote the key or the prompt.
const label = z
  .string()
  .regex(/^[\w.]{1,60}$/)
  .catch('')
const refusal = z.object({ error: z.object({ type: label, code: label, param: label }) })

/** With no parser for them, a server leaves the thoughts in the reply. They may be cut off. */
const THOUGHTS = /^\s*<think>.*?(<\/think>|$)/s

const ONLY_THOUGHT =
  'It spent all its tokens on thinking: lower MODEL_REASONING_EFFORT or raise MODEL_REPLY_TOKENS'

export function readReply<Reply>({ status, data }: AxiosResponse, schema: z.ZodType<Reply>): Reply {
  if (status !== 200) {
    const labels = compact(Object.values(refusal.safeParse(data).data?.error ?? {}))
    throw new ModelFailed(['Its server answered', status, ...labels].join(' '))
  }
  const first = completion.safeParse(data).data?.choices[0]
  if (!first) throw new ModelFailed('Its server sent no chat completion: check MODEL_URL')

  const text = (first.message.content ?? '').replace(THOUGHTS, '').trim()
  if (first.finish_reason === 'length') {
    throw new ModelFailed(text ? 'Its reply was cut off: raise MODEL_REPLY_TOKENS' : ONLY_THOUGHT)
  }
  const [, json] = attempt<unknown, Error>(() => JSON.parse(text))
  const reply = schema.safeParse(json)
  if (!reply.success) throw new ModelFailed('Its reply was not the JSON that was asked for')
  return reply.data
}
