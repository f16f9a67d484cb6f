import {
  assistantReply,
  assistantRequest,
  MAX_ASSISTANT_BYTES,
  MAX_SUMMARY_RECORDS,
} from '@broodbook/domain/assistant'
import { findUser } from '../accounts/accounts'
import { tooLarge } from '../http/ApiError'
import type { Routes } from '../services'
import { answer } from './answer'
import { readRequest } from './asked'

export const assistantRoutes: Routes = async (app, { database, languageModel }) => {
  app.post(
    '/assistant',
    {
      bodyLimit: MAX_ASSISTANT_BYTES,
      schema: { body: assistantRequest, response: { 200: assistantReply } },
    },
    async ({ ownerId, body }) => {
      if (body.summary.records.length > MAX_SUMMARY_RECORDS) {
        throw tooLarge(`A summary holds at most ${MAX_SUMMARY_RECORDS} records.`)
      }
      const preferences = body.preferences ?? (await findUser(database, ownerId))
      return answer(readRequest(body, preferences, new Date()), languageModel)
    },
  )
}
