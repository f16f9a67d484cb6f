import { preferences, type Preferences } from '@broodbook/domain/accounts'
import { pickBy } from 'es-toolkit/object/pickBy'
import { ServerError, type Api } from '@/core/api'
import { putPreferences, type SettingsStore } from './settingsStore'

export function changePreferences(
  settings: SettingsStore,
  accountId: string,
  changed: Partial<Preferences>,
): void {
  const held = settings.getState().preferences[accountId]
  if (held) putPreferences(settings, accountId, { ...held, unsent: { ...held.unsent, ...changed } })
}

async function exchange(api: Api, changed: Partial<Preferences>): Promise<Preferences> {
  if (Object.keys(changed).length === 0) return api(preferences, { url: '/account' })
  try {
    return await api(preferences, { method: 'patch', url: '/account', data: changed })
  } catch (error) {
    // A refused value would hold up every later change for good, so the server's values stand.
    if (error instanceof ServerError && error.isRefusal) return exchange(api, {})
    throw error
  }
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
  const synced = await exchange(api, sent)

  const changedMeanwhile = pickBy(unsentNow(), (value, name) => value !== sent[name])
  putPreferences(settings, accountId, { synced, unsent: changedMeanwhile })
}
