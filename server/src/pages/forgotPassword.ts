import { resetRequest } from '@broodbook/domain/accounts'
import { z } from 'zod'
import { requestReset } from '../accounts/reset'
import type { Routes } from '../services'
import { field, typed, type FormState } from './fields'
import { html } from './html'
import { browserLanguage, sendPage, type Page } from './layout'
import { notice } from './notice'
import { PAGES } from './paths'
import { pageText } from './phrases'

function form(state: FormState): Page {
  const t = pageText[state.language]
  return {
    ...notice('forgot', state.language),
    content: html`<form method="post" novalidate>
      ${field('email', state)}
      <button>${t('forgot.action')}</button>
    </form>`,
  }
}

export const forgotPasswordPage: Routes = async (app, services) => {
  app.get(PAGES.forgotPassword, (request, reply) =>
    sendPage(reply, form({ language: browserLanguage(request) })),
  )

  app.post(
    PAGES.forgotPassword,
    { schema: { body: z.object({ email: typed }) } },
    async (request, reply) => {
      const language = browserLanguage(request)
      const { data } = resetRequest.safeParse(request.body)
      if (!data) {
        return sendPage(reply.status(422), form({ language, kept: request.body, wrong: 'email' }))
      }
      await requestReset(services, data.email, request.log)
      return sendPage(reply, notice('sent', language, data))
    },
  )
}
