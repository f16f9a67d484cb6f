import { preferences, type Preferences } from '@broodbook/domain/accounts'
import { pickBy } from 'es-toolkit/object/pickBy'
import type { Api } from '@/core/api'
import { putPreferences, type SettingsStore } from './settingsStore'

export function changePreferences(
  settings: SettingsStore,
  accountId: string,
  changed: Partial<Preferences>,
): void {
  const held = settings.getState().preferences[accountId]
  if (held) putPreferences(settings, accountId, { ...held, unsent: { ...held.unsent, ...changed } })
}

/** Sends the preferences changed on this phone, and takes the rest from the server. */
export async function syncPreferences(
  settings: SettingsStore,
  accountId: string,
  api: Api,
): Promise<void> {
  const unsentNow = (): Partial<Preferences> =>
    settings.getState().preferences[accountId]?.unsent ?? {}

  const sent = unsentNow()
  const request = Object.keys(sent).length > 0 ? { method: 'patch', data: sent } : { method: 'get' }
  const synced = await api(preferences, { url: '/account', ...request })

  const changedMeanwhile = pickBy(unsentNow(), (value, name) => value !== sent[name])
  putPreferences(settings, accountId, { synced, unsent: changedMeanwhile })
}
