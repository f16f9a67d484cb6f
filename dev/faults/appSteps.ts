import { expect } from 'vitest'
import { apiaries, outbox, photoUploads } from '@/core/journal'
import type { Account } from '@/core/session/account'
import { adder } from '../testing/journal'

export const soon = (read: () => unknown): ReturnType<typeof expect.poll> =>
  expect.poll(read, { timeout: 30_000 })

export async function addApiary({ journal }: Account, name: string): Promise<string> {
  return (await journal.write((writer) => adder(writer)('apiary', { name }))).id
}

export async function apiaryNames({ journal }: Account): Promise<string[]> {
  const rows = await journal.read((db) => db.select().from(apiaries).orderBy(apiaries.name))
  return rows.map(({ name }) => name)
}

export async function syncFully({ journal, sync }: Account): Promise<void> {
  sync.request()
  await soon(async () => {
    const waiting = await journal.read(
      async (db) => (await db.$count(outbox)) + (await db.$count(photoUploads)),
    )
    return waiting === 0 && !sync.status.getState().running
  }).toBe(true)
}
