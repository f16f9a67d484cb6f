import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { range } from 'es-toolkit'
import { takesSupers } from './boxes'
import { at, demoId, entry } from './entry'
import type { DemoHive } from './yards'

const NOTES = [
  '',
  'Nearly ready for a super.',
  '',
  'Plenty of pollen coming in.',
  '',
  '',
  'Swapped two dark combs.',
]

const LAST_FINDINGS: Record<string, Partial<NewFields<'inspection'>>> = {
  swarming: {
    swarmSigns: 'chargedCells',
    cellStage: 'open',
    cellPurpose: 'swarming',
    bring: ['nucBox', 'frames'],
    note: 'Five cells along the bottom bars.',
  },
  swarmed: { queenSeen: 'no', swarmSigns: 'swarmed', actId: demoId('swarm') },
  queenless: {
    queenSeen: 'no',
    eggsSeen: false,
    broodPattern: 2,
    note: 'Only capped brood. Bees restless.',
  },
  mites: { healthSigns: ['deformedWings'], broodPattern: 3 },
  hungry: {
    framesOfBees: 4,
    framesOfBrood: 2,
    framesOfStores: 1,
    weightKg: 14.5,
    bring: ['feed'],
    note: 'Robbed out. Moved into a nuc box.',
  },
}

/** The strongest hives got more supers at their last visits. */
function supersAt(hive: DemoHive, place: number, visit: number): number | null {
  const supers = 3 - (place % 3) - visit
  return takesSupers(hive) && supers > 1 ? supers : null
}

/** Every twelve days through this season and the last, newest first. */
export function inspectionsOf(hive: DemoHive, place: number): Change[] {
  const thisSeason = hive.story === 'died' ? [] : range(hive.lastSeen, 80, 12)
  const lastSeason = range(265, 440, 12)

  return [...thisSeason, ...lastSeason].map((daysAgo, visit) => {
    const variety = place + visit
    const daysFromPeak = Math.abs((daysAgo < 200 ? daysAgo : daysAgo - 365) + 10)
    const framesOfBees = Math.round(15 + (place % 4) - daysFromPeak / 10)
    const showsItsStory = visit === 0 || (visit === 1 && hive.story === 'queenless')
    return entry('inspection', `${hive.name} inspection ${visit}`, {
      hiveId: demoId(hive.name),
      at: at(-daysAgo, 11 + place / 6),
      queenSeen: variety % 4 === 3 ? 'no' : 'yes',
      eggsSeen: true,
      broodPattern: 4 + ((variety + 1) % 2),
      framesOfBees,
      // Brood in the garden was last counted weeks ago.
      framesOfBrood: hive.apiary === 'Garden' && visit < 3 ? null : Math.round(framesOfBees / 2),
      framesOfStores: 3 + (variety % 3),
      temperament: 3 + (place % 3),
      swarmSigns: daysFromPeak < 40 && variety % 5 === 2 ? 'queenCups' : 'none',
      weightKg:
        hive.apiary === 'North Field'
          ? Math.round(140 + framesOfBees * 19 + variety * 3) / 10
          : null,
      supers: supersAt(hive, place, visit),
      note: NOTES[variety % NOTES.length],
      bring: visit === 0 && place % 7 === 0 ? ['super'] : [],
      ...(showsItsStory && LAST_FINDINGS[hive.story ?? '']),
    })
  })
}
