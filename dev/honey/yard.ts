import type { Apiary, Hive, HoneyLot, HoneyTake } from '@broodbook/domain/records'
import type { Journal } from '@/core/journal'
import { adderTo, emptyJournal, type Add } from '../testing/journal'
import { localTime } from '../testing/records'

export const noon = (day: string): string => localTime(`${day}T12:00`)

interface Extraction {
  journal: Journal
  add: Add
  moor: Apiary
  home: Apiary
  hives: Hive[]
  takes: HoneyTake[]
  lot: HoneyLot
}

/** H1, H2 and H3 on the moor gave 1, 2 and 3 supers on 15 July 2025, which came to 90 kg. */
export async function extraction(): Promise<Extraction> {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const moor = await add('apiary', { name: 'Moor' })
  const home = await add('apiary', { name: 'Home' })
  const lot = await add('honeyLot', { extractedOn: '2025-07-20', lotKg: 90 })
  const hives: Hive[] = []
  const takes: HoneyTake[] = []
  for (const supersTaken of [1, 2, 3]) {
    const hive = await add('hive', { apiaryId: moor.id, name: `H${supersTaken}` })
    await add('queen', { hiveId: hive.id })
    hives.push(hive)
    takes.push(
      await add('honeyTake', {
        hiveId: hive.id,
        at: noon('2025-07-15'),
        supersTaken,
        lotId: lot.id,
      }),
    )
  }
  return { journal, add, moor, home, hives, takes, lot }
}
