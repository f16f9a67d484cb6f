import { newPassword, type User } from '@broodbook/domain/accounts'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { findResetLink, resetPassword } from '../accounts/reset'
import type { Routes } from '../services'
import { field, typed, type FieldName } from './fields'
import { html } from './html'
import { browserLanguage, sendPage, type Page } from './layout'
import { notice } from './notice'
import { PAGES } from './paths'
import { pageText } from './phrases'

const querystring = z.object({ token: typed })

function form({ locale: language, email }: User, wrong?: FieldName): Page {
  return {
    ...notice('choose', language, { email }),
    content: html`<form method="post" novalidate>
      <input autocomplete="username" value="${email}" hidden />
      ${field('newPassword', { language, wrong })}
      <button>${pageText[language]('choose.action')}</button>
    </form>`,
  }
}

function sendExpired(reply: FastifyReply, publicUrl: string): FastifyReply {
  const language = browserLanguage(reply.request)
  const action = pageText[language]('expired.action')
  return sendPage(reply.status(404), {
    ...notice('expired', language),
    content: html`<a href="${publicUrl}${PAGES.forgotPassword}">${action}</a>`,
  })
}

export const newPasswordPage: Routes = async (app, { database, publicUrl }) => {
  // Mail scanners open links before their reader does, so opening one changes nothing.
  app.get(PAGES.newPassword, { schema: { querystring } }, async ({ query }, reply) => {
    const link = await findResetLink(database, query.token)
    return link && !link.used ? sendPage(reply, form(link.user)) : sendExpired(reply, publicUrl)
  })

  app.post(
    PAGES.newPassword,
    { schema: { querystring, body: z.object({ password: typed }) } },
    async ({ query, body }, reply) => {
      const user = (await findResetLink(database, query.token))?.user
      if (!user) return sendExpired(reply, publicUrl)
      if (!newPassword.safeParse(body.password).success) {
        return sendPage(reply.status(422), form(user, 'newPassword'))
      }
      const isReset = await resetPassword(database, user, { ...query, ...body })
      return isReset
        ? sendPage(reply, notice('changed', user.locale))
        : sendExpired(reply, publicUrl)
    },
  )
}
