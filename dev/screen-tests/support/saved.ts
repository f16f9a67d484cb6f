import type { Change } from '@broodbook/domain/sync'
import { waitFor } from '@testing-library/react-native'
import { outbox } from '@/core/journal'
import type { SignedInPhone } from './app'
import { expectGone } from './gestures'

/** Waits for a form to close and for sync to finish, and gives all that the server was sent. */
export async function saved(phone: SignedInPhone): Promise<Change[]> {
  await expectGone('Save')
  phone.reconnect()
  await waitFor(async () => expect(await phone.read((db) => db.$count(outbox))).toBe(0))
  return phone.server.changes
}
