import type { Fill } from '@broodbook/domain/importing'
import { RECORD_TYPES } from '@broodbook/domain/records'
import { z } from 'zod'
import { readLocal, writeLocal, type Db } from '@/core/journal'

// What an import made carries its id, on every phone. Its file's name, and what it filled in older
// records, are known only to the phone that imported it.

const KEY = 'imports'

const receipts = z.array(z.object({ importId: z.string(), name: z.string(), filled: z.number() }))
const anyFields = z.record(z.string(), z.unknown())
const storedFills = z.array(
  z.object({ type: z.enum(RECORD_TYPES), id: z.string(), fields: anyFields, before: anyFields }),
)

export async function readReceipts(db: Db): Promise<z.output<typeof receipts>> {
  return (await readLocal(db, KEY, receipts)) ?? []
}

export async function readFills(db: Db, importId: string): Promise<Fill[]> {
  return (await readLocal(db, `${KEY} ${importId}`, storedFills)) ?? []
}

export async function writeReceipt(
  db: Db,
  { importId, name, fills }: { importId: string; name: string; fills: Fill[] },
): Promise<void> {
  await writeLocal(db, KEY, [...(await readReceipts(db)), { importId, name, filled: fills.length }])
  await writeLocal(db, `${KEY} ${importId}`, fills)
}

export async function dropReceipt(db: Db, importId: string): Promise<void> {
  const others = (await readReceipts(db)).filter((receipt) => receipt.importId !== importId)
  await writeLocal(db, KEY, others)
  await writeLocal(db, `${KEY} ${importId}`, null)
}
