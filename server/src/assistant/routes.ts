import {
  assistantReply,
  assistantRequest,
  MAX_ASSISTANT_BYTES,
  MAX_SUMMARY_RECORDS,
} from '@broodbook/domain/assistant'
import { findUser } from '../accounts/accounts'
import { tooLarge, upstreamFailed } from '../http/ApiError'
import { queueLargeBodies } from '../http/largeBodies'
import type { Routes } from '../services'
import { answer } from './answer'
import { readRequest } from './asked'
import { ModelFailed } from './languageModel'

export const assistantRoutes: Routes = async (app, { database, languageModel }) => {
  queueLargeBodies(app)

  app.post(
    '/assistant',
    {
      bodyLimit: MAX_ASSISTANT_BYTES,
      schema: { body: assistantRequest, response: { 200: assistantReply } },
    },
    async ({ ownerId, body, log }) => {
      if (body.summary.records.length > MAX_SUMMARY_RECORDS) {
        throw tooLarge(`A summary holds at most ${MAX_SUMMARY_RECORDS} records.`)
      }
      const preferences = { ...(await findUser(database, ownerId)), ...body.preferences }
      const asked = readRequest(body, preferences, new Date())
      return answer(asked, languageModel).catch((error: unknown) => {
        if (!(error instanceof ModelFailed)) throw error
        log.warn(`The language model failed: ${error.message}`)
        // The model server's own status is never passed on: its 401 would sign the keeper out.
        throw upstreamFailed('language model')
      })
    },
  )
}
