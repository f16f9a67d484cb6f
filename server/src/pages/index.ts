import formBody from '@fastify/formbody'
import { Throttled } from '../http/ApiError'
import { noteFailure, type Failure } from '../http/replyWithError'
import type { Routes } from '../services'
import { deleteAccountPage } from './deleteAccount'
import { forgotPasswordPage } from './forgotPassword'
import { browserLanguage, sendPage } from './layout'
import { newPasswordPage } from './newPassword'
import { notice } from './notice'
import { privacyPage } from './privacy'

/** What a keeper can do in a browser, without the app. The pages need no script and no cookie. */
export const webPages: Routes = async (app, services) => {
  await app.register(formBody)
  app.setErrorHandler<Failure>((error, request, reply) => {
    noteFailure(error, reply)
    const subject = error instanceof Throttled ? 'tooMany' : 'failed'
    return sendPage(reply, notice(subject, browserLanguage(request)))
  })
  for (const page of [forgotPasswordPage, newPasswordPage, deleteAccountPage, privacyPage]) {
    await app.register(page, services)
  }
}
