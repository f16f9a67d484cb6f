import { emptyJournal } from '@broodbook/dev/testing/journal'
import { AxiosError } from 'axios'
import { expect, it } from 'vitest'
import { z } from 'zod'
import { ServerError } from '@/core/api'
import { InvalidFields, localValues } from '@/core/journal'
import { describeError } from './describeError'

const PRIVATE = 'Secret yard\n    at the Secret gate (north:1:2)'

const textOf = (error: unknown) => describeError(error).join('\n')

it('keeps a failed statement and SQLite’s complaint, without the values', async () => {
  const journal = await emptyJournal()
  const row = { key: 'draft', value: PRIVATE }

  const text = await journal
    .write(({ db }) => db.insert(localValues).values([row, row]))
    .catch(textOf)

  expect(text).toContain('insert into "local_values" ("key", "value") values (?, ?), (?, ?)')
  expect(text).toContain('UNIQUE constraint failed: local_values.key')
  expect(text).not.toContain('Secret')
})

const notASchemaOfIt = z.strictObject({ note: z.number() })
const request = { headers: { Authorization: 'Bearer Secret' }, url: '/?Secret', data: PRIVATE }

it.each([
  [
    'ZodError · note invalid_type',
    notASchemaOfIt.safeParse({ note: PRIVATE, [PRIVATE]: 1 }, { reportInput: true }).error,
  ],
  [
    'AxiosError · ERR_NETWORK · Network Error',
    new AxiosError('Network Error', 'ERR_NETWORK', request),
  ],
  [
    'ServerError · 409 · email_taken',
    new ServerError(409, { code: 'email_taken', message: PRIVATE }),
  ],
  ['InvalidFields · {"name":"required"}', new InvalidFields({ name: 'required' })],
  ['SyntaxError', new SyntaxError(`Unexpected token in "${PRIVATE}"`)],
  ['TypeError · is not a function', new TypeError(`${PRIVATE} is not a function`)],
  ['Error · ERR_FILE · No space left', { code: 'ERR_FILE', message: 'Secret.csv: No space left' }],
  ['A thrown string', PRIVATE],
  ['A thrown undefined', undefined],
])('says “%s” and nothing private', (summary, error) => {
  expect(describeError(error)[0]).toContain(summary)
  expect(textOf(new Error('It failed', { cause: error }))).not.toContain('Secret')
})

it('says where in the code the error was thrown', () => {
  expect(textOf(new Error(PRIVATE))).toContain('describeError.test.ts')
})

it('comes to an end when an error is its own cause', () => {
  const error = new RangeError('Again')
  error.cause = error

  expect(describeError(error).filter((line) => line === 'RangeError')).toHaveLength(5)
})
