import { preferences, sessionReply, user, type Preferences } from '@broodbook/domain/accounts'
import { omit } from 'es-toolkit/object/omit'
import type { z } from 'zod'

/** A newer app may have chosen a language or a unit that this one lacks, so those are read apart. */
export const answeredUser = user.pick({ id: true, email: true }).loose()
export const answeredSession = sessionReply.extend({ user: answeredUser })

export type AnsweredUser = z.output<typeof answeredUser>
export type AnsweredSession = z.output<typeof answeredSession>

const somePreferences = preferences.partial()

/** The names of the preferences whose values only a newer app can use. */
export function newerPreferences(answered: AnsweredUser): string[] {
  const issues = somePreferences.safeParse(answered).error?.issues ?? []
  return issues.map(({ path }) => String(path[0]))
}

export function usablePreferences(answered: AnsweredUser): Partial<Preferences> {
  return somePreferences.parse(omit(answered, newerPreferences(answered)))
}
