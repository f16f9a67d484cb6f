import { registerPhrases } from '@broodbook/domain/register'
import { defineText } from '@/core/i18n'
import { usePreferences } from '@/core/session'

/** The words that the screen shares with the printed page. */
export function useRegisterWords(): typeof registerPhrases.en {
  return registerPhrases[usePreferences().locale]
}

export const useText = defineText('register')
