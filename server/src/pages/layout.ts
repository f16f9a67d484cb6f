import { readFileSync } from 'node:fs'
import { MARK_PATH } from '@broodbook/domain/brand'
import { bestLanguage, type Language } from '@broodbook/domain/language'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { html, type Html } from './html'

const css = readFileSync(new URL('style.css', import.meta.url), 'utf8')
const style: Html = { markup: `<style>${css}</style>` }

const logo = html`<svg viewBox="0 0 100 100" width="36" height="36" aria-hidden="true">
  <path d="${MARK_PATH}" fill="var(--action)" fill-rule="evenodd" />
</svg>`

export interface Page {
  language: Language
  title: string
  intro: string
  content?: Html
}

export function browserLanguage(request: FastifyRequest): Language {
  return bestLanguage(request.headers['accept-language']?.split(',') ?? [])
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { markup } = html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Broodbook</title>
        ${style}
      </head>
      <body>
        <header>${logo} Broodbook</header>
        <main>
          <h1>${page.title}</h1>
          <p>${page.intro}</p>
          ${page.content ?? ''}
        </main>
      </body>
    </html>`
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup)
}
