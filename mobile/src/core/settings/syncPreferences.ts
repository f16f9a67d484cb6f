import {
  applyPreferences,
  DEFAULT_PREFERENCES,
  preferencesOfRegion,
  type Preferences,
} from '@broodbook/domain/accounts'
import { pickBy } from 'es-toolkit/object/pickBy'
import { ServerError, type Api } from '@/core/api'
import {
  answeredUser,
  newerPreferences,
  usablePreferences,
  type AnsweredUser,
} from './answeredUser'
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
  const atSignUp = { ...DEFAULT_PREFERENCES, ...preferencesOfRegion(region) }
  const chosen = pickBy(
    applyPreferences(held.synced, held.unsent),
    (value, name) =>
      name === 'locale' || value !== DEFAULT_PREFERENCES[name] || value !== atSignUp[name],
  )
  changePreferences(settings, toId, chosen)
  putPreferences(settings, fromId, undefined)
}

/** In place of a value that it cannot use, the phone keeps its last one, and never sends that. */
export function takePreferences(
  settings: SettingsStore,
  answered: AnsweredUser,
  unsent: Partial<Preferences>,
): void {
  const last = settings.getState().preferences[answered.id]?.synced ?? DEFAULT_PREFERENCES
  putPreferences(settings, answered.id, {
    synced: applyPreferences(last, usablePreferences(answered)),
    unsent,
    ...(newerPreferences(answered).length > 0 && { hasNewer: true }),
  })
}

async function exchange(api: Api, changed: Partial<Preferences>): Promise<AnsweredUser> {
  if (Object.keys(changed).length === 0) return api(answeredUser, { url: '/account' })
  try {
    return await api(answeredUser, { method: 'patch', url: '/account', data: changed })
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
): Promise<AnsweredUser> {
  const unsentNow = (): Partial<Preferences> =>
    settings.getState().preferences[accountId]?.unsent ?? {}

  const sent = unsentNow()
  const answered = await exchange(api, sent)

  const changedMeanwhile = pickBy(unsentNow(), (value, name) => value !== sent[name])
  takePreferences(settings, answered, changedMeanwhile)
  return answered
}
