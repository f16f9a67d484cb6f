import { phrasebook, type Language } from '../language'
import { PHRASES } from '../locales'
import { DELETION_PAGE } from './deletion'

type SectionName = keyof typeof PHRASES.en.privacy.sections

const SECTIONS = Object.keys(PHRASES.en.privacy.sections) as SectionName[]
const privacyText = phrasebook(PHRASES, 'privacy')

export interface PrivacyPolicy {
  title: string
  intro: string
  sections: { title: string; text: string }[]
}

/** The one text that both the app and the server's page show. */
export function privacyPolicy(
  language: Language,
  serverUrl: string,
  operator: string | null,
): PrivacyPolicy {
  const t = privacyText[language]
  const server = serverUrl.replace(/\/$/, '')
  return {
    title: t('title'),
    intro: operator ? t('named', { server, operator }) : t('unnamed', { server }),
    sections: SECTIONS.map((name) => ({
      title: t(`sections.${name}.title`),
      text: t(`sections.${name}.text`, { deletionPage: `${server}${DELETION_PAGE}` }),
    })),
  }
}
