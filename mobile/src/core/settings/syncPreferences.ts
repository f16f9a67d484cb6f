import {
  applyPreferences,
  DEFAULT_PREFERENCES,
  preferences,
  unitsOfRegion,
  user,
  type Preferences,
  type User,
} from '@broodbook/domain/accounts'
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

/** Moves what the keeper had chosen. A value left alone must not undo another phone's choice. */
export function carryPreferences(
  settings: SettingsStore,
  fromId: string,
  toId: string,
  region: string | null,
): void {
  const held = settings.getState().preferences[fromId]
  if (!held || fromId === toId) return
  // The new account took the units of this phone's region, which must not replace the keeper's.
  const atSignUp = { ...DEFAULT_PREFERENCES, ...unitsOfRegion(region) }
  const chosen = pickBy(
    applyPreferences(held.synced, held.unsent),
    (value, name) =>
      name === 'locale' || value !== DEFAULT_PREFERENCES[name] || value !== atSignUp[name],
  )
  changePreferences(settings, toId, chosen)
  putPreferences(settings, fromId, undefined)
}

async function exchange(api: Api, changed: Partial<Preferences>): Promise<User> {
  if (Object.keys(changed).length === 0) return api(user, { url: '/account' })
  try {
    return await api(user, { method: 'patch', url: '/account', data: changed })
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
): Promise<User> {
  const unsentNow = (): Partial<Preferences> =>
    settings.getState().preferences[accountId]?.unsent ?? {}

  const sent = unsentNow()
  const answered = await exchange(api, sent)

  const changedMeanwhile = pickBy(unsentNow(), (value, name) => value !== sent[name])
  putPreferences(settings, accountId, {
    synced: preferences.parse(answered),
    unsent: changedMeanwhile,
  })
  return answered
}
