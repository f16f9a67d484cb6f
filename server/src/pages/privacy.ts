import { privacyPolicy } from '@broodbook/domain/accounts'
import type { Routes } from '../services'
import { html, joined } from './html'
import { browserLanguage, sendPage } from './layout'
import { PAGES } from './paths'

export const privacyPage: Routes = async (app, { publicUrl, operator }) => {
  app.get(PAGES.privacy, (request, reply) => {
    const language = browserLanguage(request)
    const { sections, ...heading } = privacyPolicy(language, publicUrl, operator)
    const content = joined(
      sections.map(
        ({ title, text }) =>
          html`<section>
            <h2>${title}</h2>
            <p>${text}</p>
          </section>`,
      ),
    )
    return sendPage(reply, { language, ...heading, content })
  })
}
