import { findKey } from 'es-toolkit/object/findKey'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { z } from 'zod'
import type { KeyValueStore, Services } from '@/core/services'
import type { Login } from './login'

const KEY = 'journal owners'

const owner = z.object({ id: z.string(), email: z.string() })
/** By journal id. */
const owners = z.record(z.string(), owner).catch({})

type Owner = z.output<typeof owner>

/** Whose each journal on this phone is. It outlasts a sign-out, as the journal does. */
export async function readOwners(storage: KeyValueStore): Promise<Record<string, Owner>> {
  return owners.parse(JSON.parse((await storage.getItem(KEY)) ?? '{}'))
}

export async function noteOwner(
  storage: KeyValueStore,
  { journalId, id, email }: Login,
): Promise<void> {
  const known = await readOwners(storage)
  // This runs at every start, which must also work on a full phone.
  if (isEqual(known[journalId], { id, email })) return
  await storage.setItem(KEY, JSON.stringify({ ...known, [journalId]: { id, email } }))
}

export async function forgetOwner(storage: KeyValueStore, journalId: string): Promise<void> {
  const known = await readOwners(storage)
  await storage.setItem(KEY, JSON.stringify({ ...known, [journalId]: undefined }))
}

/**
 * The journal that an account opens here. A server restored from an older backup gives an address
 * a new account, which is then offered the journal of the one before.
 */
export async function journalFor(
  { storage, newId }: Pick<Services, 'storage' | 'newId'>,
  account: Owner,
): Promise<Pick<Login, 'journalId' | 'hold'>> {
  const known = await readOwners(storage)
  const own = findKey(known, ({ id }) => id === account.id)
  if (own) return { journalId: own }
  const earlier = findKey(known, ({ email }) => email === account.email)
  if (earlier) return { journalId: earlier, hold: 'offered' }
  // The journal that bears this account's id may have been brought into another account.
  return { journalId: account.id in known ? newId() : account.id }
}
