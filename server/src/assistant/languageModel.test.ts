import {
  completion,
  likeLocalServer,
  likeOpenAiReasoning,
  likeOpenAiWithoutReasoning,
} from '@broodbook/dev/loopback/modelServer'
import { startService, type Answered, type Service } from '@broodbook/dev/loopback/service'
import { afterAll, expect, it } from 'vitest'
import { z } from 'zod'
import { languageModelFrom, modelSettings } from './languageModel'

const CALM = { text: 'H1 was calm.' }
const PROMPT = { rules: 'Answer.', input: 'Is H1 gentle?', reply: z.object({ text: z.string() }) }

const service = await startService(likeLocalServer(CALM))
afterAll(service.stop)

function modelOn(answer: Service['answer'], settings = {}) {
  Object.assign(service, { answer, asked: [] })
  const model = languageModelFrom(
    modelSettings.parse({ MODEL_URL: service.url, MODEL_NAME: 'small', ...settings }),
  )
  return () => model?.complete(PROMPT, new AbortController().signal)
}

it.each([
  ['a thinking model on Ollama or llama.cpp', likeLocalServer],
  ['one of OpenAI’s reasoning models', likeOpenAiReasoning],
  ['one of OpenAI’s other models', likeOpenAiWithoutReasoning],
])('gets an answer from %s with no further setting', async (_model, like) => {
  expect(await modelOn(like(CALM))()).toEqual(CALM)
})

it('is refused by OpenAI only once', async () => {
  const ask = modelOn(likeOpenAiReasoning(CALM))
  await ask()
  await ask()

  expect(service.asked).toHaveLength(3)
})

it('answers both of two first questions that OpenAI refuses together', async () => {
  const ask = modelOn(likeOpenAiReasoning(CALM))

  expect(await Promise.all([ask(), ask()])).toEqual([CALM, CALM])
})

it('names an operator’s setting that the model refuses', async () => {
  const ask = modelOn(likeOpenAiReasoning(CALM), { MODEL_REASONING_EFFORT: 'none' })

  await expect(ask()).rejects.toThrow('unsupported_value reasoning_effort')
})

it('says so when thinking has used up the reply', async () => {
  const ask = modelOn(likeLocalServer(CALM, { alwaysThinks: true }))

  await expect(ask()).rejects.toThrow(/thinking.*MODEL_REPLY_TOKENS/)
})

it('can give room to a model that cannot stop thinking', async () => {
  const ask = modelOn(likeLocalServer(CALM, { alwaysThinks: true }), { MODEL_REPLY_TOKENS: '4000' })

  expect(await ask()).toEqual(CALM)
})

it.each<[RegExp, Answered]>([
  [/on thinking/, completion('<think>The keeper asks', 'length')],
  [/cut off/, completion('{"text":"H1 w', 'length')],
  [/not the JSON/, completion('H1 is fine!')],
  [/check MODEL_URL/, { text: '<html>' }],
  [
    /^Its server answered 401 invalid_api_key$/,
    { status: 401, json: { error: { message: 'Incorrect key: sk-1', code: 'invalid_api_key' } } },
  ],
])('gives the cause %s', async (cause, answered) => {
  await expect(modelOn(() => answered)()).rejects.toThrow(cause)
})
