import { phrasebook, type Translate } from '@broodbook/domain/language'
import { usePreferences } from '@/core/session'
import { PHRASES, type Phrases } from '@/locales'

/** Makes the hook by which a feature reads its own phrases in the keeper's language. */
export function defineText<Area extends keyof Phrases>(area: Area): () => Translate<Phrases[Area]> {
  const book = phrasebook(PHRASES, area)
  return function useText() {
    return book[usePreferences().locale]
  }
}
