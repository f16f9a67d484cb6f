import { applyPreferences, DEFAULT_PREFERENCES, type Preferences } from '@broodbook/domain/accounts'
import { bestLanguage } from '@broodbook/domain/language'
import { createContext, use, useMemo } from 'react'
import { useStore } from 'zustand'
import type { Settings } from '@/core/settings'
import { useSession } from './contexts'
import type { Login } from './login'

export const PreferencesContext = createContext(DEFAULT_PREFERENCES)

/** The signed-in account's language, units and thresholds. */
export function usePreferences(): Preferences {
  return use(PreferencesContext)
}

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  return useStore(useSession().settings, (settings) => settings[name])
}

/** Null while nobody is signed in. */
export function useLogin(): Pick<Login, 'email' | 'hold'> | null {
  return useStore(useSession().state, ({ login }) => login)
}

export function phonePreferences(languageTags: string[]): Preferences {
  return { ...DEFAULT_PREFERENCES, locale: bestLanguage(languageTags) }
}

/** Null while nobody is signed in. */
export function useAccountPreferences(): Preferences | null {
  const { state, settings } = useSession()
  const accountId = useStore(state, ({ account }) => account?.id)
  const held = useStore(settings, ({ preferences }) => preferences[accountId ?? ''])
  return useMemo(() => (held ? applyPreferences(held.synced, held.unsent) : null), [held])
}
