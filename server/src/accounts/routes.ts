import {
  preferencesRequest,
  sessionReply,
  signInRequest,
  signUpRequest,
  user,
} from '@broodbook/domain/accounts'
import { invalid } from '../http/ApiError'
import type { Routes } from '../services'
import { changePreferences, checkCredentials, createAccount, findUser } from './accounts'
import { bearerToken } from './authenticate'
import { endSession, startSession } from './sessions'

export const signInRoutes: Routes = async (app, { database }) => {
  app.post(
    '/auth/signup',
    { schema: { body: signUpRequest, response: { 200: sessionReply } } },
    async ({ body }) => {
      const created = await createAccount(database, body)
      if (!created) throw invalid({ email: 'email_taken' })
      return { token: await startSession(database, created.id), user: created }
    },
  )

  app.post(
    '/auth/login',
    { schema: { body: signInRequest, response: { 200: sessionReply } } },
    async ({ body }) => {
      const found = await checkCredentials(database, body)
      if (!found) throw invalid({ password: 'wrong_credentials' })
      return { token: await startSession(database, found.id), user: found }
    },
  )
}

export const accountRoutes: Routes = async (app, { database }) => {
  app.post('/auth/logout', async (request, reply) => {
    await endSession(database, bearerToken(request))
    return reply.status(204).send()
  })

  app.get('/account', { schema: { response: { 200: user } } }, ({ ownerId }) =>
    findUser(database, ownerId),
  )

  app.patch(
    '/account',
    { schema: { body: preferencesRequest, response: { 200: user } } },
    ({ ownerId, body }) => changePreferences(database, ownerId, body),
  )
}
