import type { Language, PhraseValues } from '@broodbook/domain/language'
import type { Page } from './layout'
import { pageText } from './phrases'

type Subject =
  'forgot' | 'sent' | 'choose' | 'changed' | 'expired' | 'delete' | 'deleted' | 'tooMany' | 'failed'

/** A page of a title and one paragraph. */
export function notice(subject: Subject, language: Language, values?: PhraseValues): Page {
  const t = pageText[language]
  return { language, title: t(`${subject}.title`), intro: t(`${subject}.intro`, values) }
}
