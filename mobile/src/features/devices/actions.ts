import { emptyReply } from '@broodbook/domain/api'
import { device, devicesReply, type Move } from '@broodbook/domain/devices'
import type { Db } from '@/core/journal'
import type { Account } from '@/core/session'
import { putDevices, saveList } from './store'
import { POLL } from './usePoll'

async function keep({ journal, queries }: Account, save: (db: Db) => Promise<void>): Promise<void> {
  // A poll under way would bring back the list from before the change.
  await queries.client.cancelQueries(POLL)
  await journal.write(({ db }) => save(db))
  void queries.client.resetQueries(POLL)
}

export async function link(
  account: Account,
  data: { email: string; password: string },
): Promise<void> {
  const list = await account.api(devicesReply, { method: 'post', url: '/devices/link', data })
  await keep(account, (db) => saveList(db, list))
}

export async function unlink(account: Account): Promise<void> {
  await account.api(emptyReply, { method: 'delete', url: '/devices/link' })
  await keep(account, (db) => saveList(db, { devices: [], linkedEmail: null }))
}

export async function assign(account: Account, deviceId: string, move: Move): Promise<void> {
  const url = `/devices/${deviceId}/hive`
  const assigned = await account.api(device, { method: 'put', url, data: move })
  await keep(account, (db) => putDevices(db, [assigned]))
}
