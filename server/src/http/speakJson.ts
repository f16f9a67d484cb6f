import { fieldErrors } from '@broodbook/domain/records'
import type { FastifyInstance } from 'fastify'
import type { z } from 'zod'
import { invalid, notFound, tooLarge } from './ApiError'
import { excessOf } from './jsonShape'
import { replyWithError } from './replyWithError'

/** Many clients, axios among them, name a content type for a request that has no body. */
function readBodies(app: FastifyInstance): void {
  const asText = { parseAs: 'string' } as const
  const parseJson = app.getDefaultJsonParser('remove', 'remove')
  app.addContentTypeParser<string>('application/json', asText, (request, body, done) => {
    if (body === '') return done(null)
    const excess = excessOf(body)
    if (excess) return done(tooLarge(`A request holds at most ${excess}.`))
    return parseJson(request, body, done)
  })
  app.addContentTypeParser<string>('*', asText, (_request, body, done) =>
    done(body === '' ? null : invalid({ body: 'invalid' })),
  )
}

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

  readBodies(app)
  app.setErrorHandler(replyWithError)
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply))
}
