import { z } from 'zod'
import type { KeyValueStore } from '@/core/services'

const KEY = 'login'

const savedLogin = z
  .object({
    id: z.string(),
    email: z.string(),
    token: z.string(),
    /** Names the database and the photo folder. A journal that is brought in keeps its own. */
    journalId: z.string().optional(),
    /**
     * Why the journal is shut off from the server until the keeper decides: its account was
     * deleted, or it is an earlier account's and is offered to this one.
     */
    hold: z.enum(['deleted', 'offered']).optional(),
  })
  .transform(({ journalId, ...login }) => ({ ...login, journalId: journalId ?? login.id }))

export type Login = z.output<typeof savedLogin>

export async function readLogin(secrets: KeyValueStore): Promise<Login | undefined> {
  return savedLogin.safeParse(JSON.parse((await secrets.getItem(KEY)) ?? 'null')).data
}

export function saveLogin(secrets: KeyValueStore, login: Login): Promise<void> {
  return secrets.setItem(KEY, JSON.stringify(login))
}

export function removeLogin(secrets: KeyValueStore): Promise<void> {
  return secrets.removeItem(KEY)
}
