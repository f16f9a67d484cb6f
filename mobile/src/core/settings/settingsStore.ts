import type { Preferences } from '@broodbook/domain/accounts'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStore } from '@/core/services'

export const APPEARANCES = ['system', 'light', 'dark'] as const

export interface AccountPreferences {
  /** As the server last gave them. */
  synced: Preferences
  unsent: Partial<Preferences>
}

export interface Settings {
  appearance: (typeof APPEARANCES)[number]
  notificationsOn: boolean
  /** By account id. */
  preferences: Record<string, AccountPreferences | undefined>
}

export type SettingsStore = StoreApi<Settings>

export async function loadSettings(storage: KeyValueStore): Promise<SettingsStore> {
  const store = createStore(
    persist<Settings>(() => ({ appearance: 'system', notificationsOn: true, preferences: {} }), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  )
  await store.persist.rehydrate()
  return store
}

export function putPreferences(
  settings: SettingsStore,
  accountId: string,
  next: AccountPreferences | undefined,
): void {
  settings.setState(({ preferences }) => ({ preferences: { ...preferences, [accountId]: next } }))
}
