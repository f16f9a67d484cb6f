import type { Source } from '@broodbook/domain/importing'
import { sheetPhrases } from '@broodbook/domain/spreadsheet'
import { z } from 'zod'
import { add, addNote, type Item } from '../add'
import { addApiary } from '../colonies'
import { list, sourceOf } from '../gathering'
import { inWords } from '../noteLines'
import { longName, whenOf } from '../values'
import { accountOf, addressOf, kgOf, recorded, withUnit, type Account } from './account'
import { hivePalExport, type Apiary } from './format'
import { addHiveWithRecords } from './hives'
import { addQueenWithNoHive } from './queens'

/** Each hive's share is a harvest of its own, with the lot's details in its note. */
function addHarvests(account: Account, apiary: Apiary): void {
  for (const {
    id,
    date,
    notes,
    status,
    totalWeight,
    totalWeightUnit,
    harvestHives,
    ...others
  } of apiary.harvests) {
    const lot = account.userConfig?.lots.find(({ number }) => number === others.lotNumber)
    const rest = {
      status: status !== 'COMPLETED' && status,
      totalWeight: withUnit(totalWeight, totalWeightUnit),
      ...others,
      bottledAt: lot?.bottledAt,
    }
    const item = { id, at: whenOf(date), texts: [notes, lot?.notes], rest }
    // hive-pal weighs the whole, and divides it by each hive's frames.
    const isEstimate = harvestHives.length > 1 || null

    for (const { hiveId, honeyAmount, honeyAmountUnit, framesTaken } of harvestHives) {
      const where = account.hives.get(hiveId) ?? { ...addressOf(apiary), hiveKey: hiveId }
      add(
        account,
        'event',
        { ...item, id: `${id} ${hiveId}`, where },
        {
          kind: 'harvest',
          honeyKg: kgOf(honeyAmount, honeyAmountUnit),
          frames: framesTaken,
          isEstimate,
        },
      )
    }
    if (harvestHives.length === 0) {
      const title = sheetPhrases[account.preferences.locale]('sheet.harvests')
      addNote(account, { ...item, where: addressOf(apiary), texts: [title, ...item.texts] })
    }
  }
}

/** Quick checks, documents, and the photos that belong to no completed inspection. */
function addNotes(account: Account, apiary: Apiary, completed: Set<unknown>): void {
  const place = ({
    id,
    date,
    hiveId,
  }: {
    id: string
    date: string
    hiveId?: string | null
  }): Item => ({
    id,
    at: whenOf(date),
    where: account.hives.get(hiveId) ?? addressOf(apiary),
  })
  for (const check of apiary.quickChecks) {
    const { date, note, tags, photos, ...others } = check
    addNote(account, {
      ...place(check),
      texts: [note, ...tags.map(inWords)],
      photos,
      rest: recorded(others),
    })
  }
  for (const photo of apiary.photos.filter(({ inspectionId }) => !completed.has(inspectionId))) {
    addNote(account, { ...place(photo), texts: [photo.caption || photo.fileName], photos: [photo] })
  }
  for (const document of apiary.documents) {
    const { title, notes, fileName } = document
    addNote(account, { ...place(document), texts: [title, notes], rest: { fileName } })
    list(account, place(document).where, 'passedOver', { cause: 'attachment', text: fileName })
  }
}

function addAccount(account: Account): void {
  const inspections = account.apiaries
    .flatMap(({ hives }) => hives)
    .flatMap((hive) => hive.inspections)
  const completed = new Set(
    inspections.flatMap(({ id, status }) => (status === 'COMPLETED' ? id : [])),
  )

  for (const apiary of account.apiaries) {
    const {
      id,
      name,
      location,
      notes,
      latitude,
      longitude,
      hives,
      queens,
      harvests,
      quickChecks,
      photos,
      documents,
      ...others
    } = apiary
    const rest = { name: longName(name), ...recorded(others) }
    addApiary(
      account,
      { id, where: addressOf(apiary), texts: [location, notes], rest },
      { lat: latitude, lon: longitude },
    )
    for (const hive of hives) addHiveWithRecords(account, apiary, hive)
    for (const queen of queens) addQueenWithNoHive(account, apiary, queen)
    addHarvests(account, apiary)
    addNotes(account, apiary, completed)
  }
  list(account, {}, 'passedOver', { cause: 'appsOwn' })
}

export function isHivePal(json: unknown): boolean {
  return z.object({ sourceInstance: z.object({}), apiaries: z.array(z.unknown()) }).safeParse(json)
    .success
}

/** Takes the content of `data.json`, and throws if that is not as hive-pal writes it. */
export function hivePalSource(json: unknown, photoIds: string[]): Source {
  const exported = hivePalExport.parse(json)
  return sourceOf('hive-pal', photoIds, (gathering) => addAccount(accountOf(gathering, exported)))
}
