import { DEFAULT_PREFERENCES, preferences } from '@broodbook/domain/accounts'
import { z } from 'zod'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStore } from '@/core/services'
import { storedFields } from '@/core/storedFields'

export const APPEARANCES = ['system', 'light', 'dark'] as const

const accountPreferences = z.object({
  /** As the server last gave them. */
  synced: storedFields(preferences)
    .catch({})
    .transform((stored) => ({ ...DEFAULT_PREFERENCES, ...stored })),
  unsent: storedFields(preferences).catch({}),
  /** The server has a value that only a newer app can use. */
  hasNewer: z.boolean().optional().catch(undefined),
})

const storedSettings = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  notificationsOn: z.boolean().catch(true),
  apiaryAsTable: z.boolean().catch(false),
  hivesAsTable: z.boolean().catch(false),
  /** The address of the account that the server signed out, until somebody signs in. */
  lapsedEmail: z.string().nullable().catch(null),
  /** Who runs the server, as it last said. */
  operator: z.string().nullable().catch(null),
  /** By account id. */
  preferences: z.record(z.string(), accountPreferences.optional().catch(undefined)).catch({}),
})

export type AccountPreferences = z.output<typeof accountPreferences>
export type Settings = z.output<typeof storedSettings>
export type SettingsStore = StoreApi<Settings>

export async function loadSettings(storage: KeyValueStore): Promise<SettingsStore> {
  const store = createStore(
    persist<Settings>(() => storedSettings.parse({}), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (stored, defaults) => storedSettings.catch(defaults).parse(stored),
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
  settings.setState((held) => ({ preferences: { ...held.preferences, [accountId]: next } }))
}
