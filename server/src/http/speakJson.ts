import { fieldErrors } from '@broodbook/domain/records'
import type { FastifyInstance } from 'fastify'
import type { z } from 'zod'
import { invalid, notFound } from './ApiError'
import { replyWithError } from './replyWithError'

/** Checks requests against the contract's schemas, and gives every failure the contract's shape. */
export function speakJson(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input)
    return parsed.success
      ? { value: parsed.data }
      : { error: invalid(fieldErrors(parsed.error.issues)) }
  })
  // Replies are checked by their types. Checking a page of records again would double its cost.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply))

  // Many clients name JSON as the type of a request that has no body, such as a DELETE.
  const parseJson = app.getDefaultJsonParser('remove', 'remove')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  )

  app.setErrorHandler(replyWithError)
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply))
}
