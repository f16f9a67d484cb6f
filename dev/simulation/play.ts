import type { Sql } from '@broodbook/server/database/database'
import { countingIds } from '../testing/ids'
import type { TestServer } from '../testing/server'
import { dumpOf, fill, restore, type Dump } from './backup'
import type { DeedName } from './deeds'
import { newDiary, noteFullSync, noteRestore } from './diary'
import { readPhoneEnding, readServerCopy, type Ending } from './ending'
import type { Step } from './history'
import { newStage, syncUntilLevel, type Stage } from './stage'
import { openStorage, snapshot } from './storage'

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

const IDS_FOR_OPENING = 1000

/** Plays one history at a time. */
export type Play = (steps: Step[]) => Promise<Ending>

/** Plays the opening once. Each history starts from a copy of it, on an account of its own. */
export async function playerOn(server: TestServer): Promise<Play> {
  const { database } = server.services
  const storages = [openStorage(), openStorage(), openStorage()] as const
  const opening = await newStage(server, storages, newDiary(), countingIds())
  for (const name of OPENING) await opening.perform(opening.phones[0], { name, choice: 0 })
  await syncUntilLevel(opening)
  const backup = await dumpOf(database, opening.ownerId)
  const rewinds = await Promise.all(storages.map(snapshot))

  return async (steps) => {
    for (const rewind of rewinds) await rewind()
    const diary = structuredClone(opening.diary)
    const stage = await newStage(server, storages, diary, countingIds(IDS_FOR_OPENING))
    await fill(database, stage.ownerId, backup)
    return playSteps(stage, steps, database, backup)
  }
}

/** Takes the steps, and then lets the phones sync in peace. */
async function playSteps(
  stage: Stage,
  steps: Step[],
  database: Sql,
  firstBackup: Dump,
): Promise<Ending> {
  const { ownerId, diary, network, phones, perform } = stage
  let backup = firstBackup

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
        backup = await dumpOf(database, ownerId)
        return
      case 'restore':
        noteRestore(diary)
        return restore(database, ownerId, backup)
    }
  }

  for (const step of steps) await take(step)
  await syncUntilLevel(stage)

  const endings = await Promise.all(phones.map(readPhoneEnding))
  return { steps, diary, server: await readServerCopy(network), phones: endings }
}
