import { startSession } from '@broodbook/server/accounts/sessions'
import { randomUUID } from 'node:crypto'
import { readSyncState } from '@/core/journal'
import { administer } from '../postgres'
import { countingIds } from '../testing/ids'
import { startServer, type TestServer } from '../testing/server'
import { backUp } from './backup'
import type { DeedName } from './deeds'
import { newDiary, noteExchange, noteFullSync, noteRestore } from './diary'
import { readPhoneEnding, readServerCopy, type Ending } from './ending'
import type { Step } from './history'
import { keeperWith } from './keeper'
import { networkTo, type Network } from './network'
import { newPhone, type Phone } from './phone'

/** A small yard, so that the phones often work on the same records. */
const OPENING: DeedName[] = [
  'addApiary',
  'addHive',
  'addHive',
  'inspect',
  'addTask',
  'treat',
  'countMites',
  'addApiary',
  'split',
]

const MOST_ROUNDS = 10

/** The real server, on a database that does not wait for the disk. */
export async function startQuickServer(): Promise<TestServer> {
  const server = await startServer()
  await administer(`alter database ${server.databaseName} set synchronous_commit = off`)
  return server
}

/** Without a password, since hashing one would take longer than the history. */
async function newAccount({ services }: TestServer): Promise<{ id: string; token: string }> {
  const id = randomUUID()
  await services.database.query(
    `insert into accounts (id, email, password_hash, preferences) values ($1, $2, '', '{}')`,
    [id, `${id}@example.org`],
  )
  return { id, token: await startSession(services.database, id) }
}

/** The phones sync in turn, until all of them in a row are given the same cursor. */
async function syncUntilLevel(phones: readonly Phone[], network: Network): Promise<void> {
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

/** Plays a history on a new account with three phones, then lets them all sync in peace. */
export async function play(server: TestServer, steps: Step[]): Promise<Ending> {
  const account = await newAccount(server)
  const newId = countingIds()
  const diary = newDiary()
  const network = networkTo(server.app, account.token, (...exchange) =>
    noteExchange(diary, ...exchange),
  )
  const perform = keeperWith(diary, newId)
  const phones = [await newPhone(newId), await newPhone(newId), await newPhone(newId)] as const

  for (const name of OPENING) await perform(phones[0], { name, choice: 0 })
  await syncUntilLevel(phones, network)
  let restore = await backUp(server.services.database, account.id)

  async function take(step: Step): Promise<void> {
    switch (step.step) {
      case 'work':
        return perform(phones[step.phone], step.deed)
      case 'sync': {
        const phone = phones[step.phone]
        const work = async (): Promise<void> => {
          if (step.meanwhile) await perform(phone, step.meanwhile)
        }
        await phone.sync(network.adapter(step.fault, work))
        if (!step.fault) noteFullSync(diary)
        return
      }
      case 'restart in mid-sync':
        return phones[step.phone].restartInMidSync(network.adapter(), step.afterStatements)
      case 'set clock':
        phones[step.phone].daysWrong = step.daysWrong
        return
      case 'deliver late requests':
        return network.deliverLateRequests()
      case 'back up':
        restore = await backUp(server.services.database, account.id)
        return
      case 'restore':
        noteRestore(diary)
        return restore()
    }
  }

  for (const step of steps) await take(step)
  await syncUntilLevel(phones, network)

  const endings = await Promise.all(phones.map(readPhoneEnding))
  await Promise.all(phones.map(({ journal }) => journal.close()))
  return { steps, diary, server: await readServerCopy(network), phones: endings }
}
