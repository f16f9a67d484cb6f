import { deletionWord, signInRequest } from '@broodbook/domain/accounts'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { deleteAccount } from '../accounts/deletion'
import { checkCredentials } from '../accounts/signIn'
import type { Routes } from '../services'
import { field, typed, type FieldName, type FormState } from './fields'
import { html } from './html'
import { browserLanguage, sendPage, type Page } from './layout'
import { notice } from './notice'
import { PAGES } from './paths'
import { pageText } from './phrases'

const body = z.object({ email: typed, password: typed, confirmation: typed })

function form(state: FormState, publicUrl: string): Page {
  const t = pageText[state.language]
  return {
    ...notice('delete', state.language),
    content: html`<p>${t('delete.exportFirst')}</p>
      <form method="post" novalidate>
        ${field('email', state)} ${field('password', state)} ${field('confirmation', state)}
        <button class="danger">${t('delete.action')}</button>
      </form>
      <a href="${publicUrl}${PAGES.forgotPassword}">${t('forgot.title')}</a>`,
  }
}

export const deleteAccountPage: Routes = async (app, services) => {
  const { database, publicUrl } = services

  app.get(PAGES.deleteAccount, (request, reply) =>
    sendPage(reply, form({ language: browserLanguage(request) }, publicUrl)),
  )

  app.post(PAGES.deleteAccount, { schema: { body } }, async (request, reply) => {
    const language = browserLanguage(request)
    const { password, ...kept } = request.body
    const refuse = (wrong: FieldName): FastifyReply =>
      sendPage(reply.status(422), form({ language, kept, wrong }, publicUrl))

    if (!deletionWord(language).safeParse(kept.confirmation).success) return refuse('confirmation')
    const credentials = signInRequest.safeParse({ email: kept.email, password }).data
    const account = credentials && (await checkCredentials(database, credentials))
    if (!account) return refuse('password')

    await deleteAccount(services, account.user.id)
    return sendPage(reply, notice('deleted', language))
  })
}
