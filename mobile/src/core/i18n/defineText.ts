import { phrasebook, type Dictionaries, type Translate } from '@broodbook/domain/language'
import { usePreferences } from '@/core/session'

/** Makes the hook by which a feature reads its own phrases in the keeper's language. */
export function defineText<Phrases extends object>(
  dictionaries: Dictionaries<Phrases>,
): () => Translate<Phrases> {
  const book = phrasebook(dictionaries)
  return function useText() {
    return book[usePreferences().locale]
  }
}
