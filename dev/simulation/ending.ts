import { currentQueen, isOpen, pastQueens } from '@broodbook/domain/queens'
import { isRecordType } from '@broodbook/domain/records'
import { isDeletion } from '@broodbook/domain/sync'
import { groupBy, mapValues } from 'es-toolkit'
import { queens } from '@/core/journal'
import type { Copy } from './copy'
import type { Diary } from './diary'
import type { Step } from './history'
import type { Network } from './network'
import type { Phone } from './phone'
import { readView, type View } from './view'

export interface PhoneEnding extends View {
  /** By hive, the ids of the queens that are shown with no end. */
  reigning: Record<string, string[]>
}

/** How things stand once a history is over and every phone has synced. */
export interface Ending {
  steps: Step[]
  diary: Diary
  server: Copy
  phones: PhoneEnding[]
}

export async function readPhoneEnding(phone: Phone): Promise<PhoneEnding> {
  const { journal } = phone
  const allQueens = await journal.read((db) => db.select().from(queens))
  const byHive = groupBy(allQueens, ({ hiveId }) => hiveId)
  const reigning = mapValues(byHive, (all) =>
    [currentQueen(all), ...pastQueens(all).filter(isOpen)].flatMap((queen) => queen?.id ?? []),
  )
  return { ...(await journal.read((db) => readView(phone, db))), reigning }
}

export async function readServerCopy(network: Network): Promise<Copy> {
  const { records } = await network.send({ cursor: null, changes: [] })
  const copy: Copy = new Map()
  for (const { type, id, fields } of records) {
    if (isRecordType(type) && !isDeletion({ fields })) copy.set(id, { type, id, fields })
  }
  return copy
}
