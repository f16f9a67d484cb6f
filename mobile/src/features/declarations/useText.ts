import { declarationPhrases } from '@broodbook/domain/declarations'
import { usePreferences } from '@/core/session'

/** The screen has the words of the printed page. */
export function useText(): typeof declarationPhrases.en {
  return declarationPhrases[usePreferences().locale]
}
