import type { User } from '@broodbook/domain/accounts'
import { html } from '../pages/html'
import type { Mail } from '.'
import { mailText } from './phrases'

// Mail programs drop style sheets, so each element carries its own style.
const PAGE = 'margin:0;padding:32px 16px;background:#F3EFE8;color:#1B1610'
const CARD = 'max-width:420px;margin:auto;padding:24px;border-radius:16px;background:#FFFFFF'
const TEXT = 'font:16px/1.45 Manrope,system-ui,sans-serif'
const BUTTON = 'display:inline-block;padding:14px 20px;border-radius:12px;background:#33291B'
const BUTTON_TEXT = 'color:#FBF6EC;font-weight:600;text-decoration:none'

export function resetMail({ email, locale }: User, link: string): Mail {
  const t = mailText[locale]
  const intro = t('intro', { email })
  const { markup } = html`<!doctype html>
    <html lang="${locale}">
      <body style="${PAGE}">
        <div style="${CARD};${TEXT}">
          <h1 style="margin:0;font-size:20px">Broodbook</h1>
          <p>${intro}</p>
          <a href="${link}" style="${BUTTON};${BUTTON_TEXT}">${t('action')}</a>
          <p style="margin-bottom:0;color:#5E5446">${t('otherwise')}</p>
        </div>
      </body>
    </html>`
  const text = [intro, link, t('otherwise'), 'Broodbook'].join('\n\n')
  return { to: email, subject: t('subject'), text, html: markup }
}
