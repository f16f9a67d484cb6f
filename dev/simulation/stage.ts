import { readSyncState } from '@/core/journal'
import type { TestServer } from '../testing/server'
import { noteExchange, type Diary } from './diary'
import type { Deed } from './history'
import { keeperWith } from './keeper'
import { networkTo, type Network } from './network'
import { newPhone, type Phone } from './phone'
import { newAccount } from './server'
import type { Storage } from './storage'

export type Three<T> = readonly [T, T, T]

/** A new account, with three phones and their keepers. */
export interface Stage {
  ownerId: string
  diary: Diary
  network: Network
  phones: Three<Phone>
  perform(phone: Phone, deed: Deed): Promise<void>
}

export async function newStage(
  server: TestServer,
  [first, second, third]: Three<Storage>,
  diary: Diary,
  newId: () => string,
): Promise<Stage> {
  const { id, token } = await newAccount(server)
  return {
    ownerId: id,
    diary,
    network: networkTo(server.app, token, (...exchange) => noteExchange(diary, ...exchange)),
    phones: [
      await newPhone(first, newId),
      await newPhone(second, newId),
      await newPhone(third, newId),
    ],
    perform: keeperWith(diary, newId),
  }
}

const MOST_ROUNDS = 10

/** The phones sync in turn, until all of them in a row are given the same cursor. */
export async function syncUntilLevel({ phones, network }: Stage): Promise<void> {
  const cursors: (string | null)[] = []
  for (let round = 0; round < MOST_ROUNDS; round++) {
    for (const { sync, journal } of phones) {
      await sync(network.adapter())
      const { cursor } = await journal.read(readSyncState)
      cursors.push(cursor)
      if (cursors.at(-phones.length) === cursor) return
    }
  }
  throw new Error('The phones never come to rest')
}
