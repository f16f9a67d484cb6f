import {
  emailChangeRequest,
  operatorReply,
  passwordChangeRequest,
  preferencesRequest,
  resetRequest,
  sessionReply,
  signInRequest,
  signUpRequest,
  user,
} from '@broodbook/domain/accounts'
import { describeAsOpen } from '../http/apiDocs'
import { invalid } from '../http/ApiError'
import { webPages } from '../pages'
import type { Routes } from '../services'
import { changePreferences, createAccount, findUser } from './accounts'
import { bearerToken } from './authenticate'
import { changeEmail, changePassword, wrongPassword } from './credentials'
import { deleteAccount } from './deletion'
import { requestReset } from './reset'
import { endSession, startSession } from './sessions'
import { signIn } from './signIn'
import { throttleByAddress } from './throttle'

/** Each of these calls hashes a password, and one tells whether an address has an account. */
const CREDENTIAL_CHANGES = { rateLimit: { max: 60 } }

export const signInRoutes: Routes = async (app, services) => {
  const { database } = services
  describeAsOpen(app)
  throttleByAddress(app, database)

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
      const session = await signIn(database, body)
      if (!session) throw wrongPassword()
      return session
    },
  )

  app.post('/auth/reset', { schema: { body: resetRequest } }, async ({ body, log }, reply) => {
    await requestReset(services, body.email, log)
    return reply.status(202).send()
  })

  app.get('/operator', { schema: { response: { 200: operatorReply } } }, () => ({
    operator: services.operator,
  }))

  await app.register(webPages, services)
}

export const accountRoutes: Routes = async (app, services) => {
  const { database } = services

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

  app.post(
    '/account/password',
    { config: CREDENTIAL_CHANGES, schema: { body: passwordChangeRequest } },
    async (request, reply) => {
      const { ownerId, body } = request
      await changePassword(database, { ownerId, token: bearerToken(request) }, body)
      return reply.status(204).send()
    },
  )

  app.post(
    '/account/email',
    { config: CREDENTIAL_CHANGES, schema: { body: emailChangeRequest, response: { 200: user } } },
    ({ ownerId, body }) => changeEmail(database, ownerId, body),
  )

  app.delete('/account', async ({ ownerId }, reply) => {
    await deleteAccount(services, ownerId)
    return reply.status(204).send()
  })
}
