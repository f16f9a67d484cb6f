import { yearOf } from '@broodbook/domain/dates'
import type { Change } from '@broodbook/domain/sync'
import { at, demoId, entry, on } from './entry'

const MOOR = 'Heather Moor'
const HOME = 'North Field'
const SUPERS_FROM_MOOR = { H1: 1, H6: 2, H8: 1 }

function takes(act: string, day: number, supers: Record<string, number>, lot?: string): Change[] {
  return Object.entries(supers).map(([hive, supersTaken]) =>
    entry('honeyTake', `${hive} ${act}`, {
      hiveId: demoId(hive),
      at: at(day),
      supersTaken,
      lotId: lot && demoId(lot),
      actId: demoId(act),
    }),
  )
}

function migration(day: number, from: string, to: string): Change[] {
  return Object.keys(SUPERS_FROM_MOOR).map((hive) =>
    entry('event', `${hive} to ${to}`, {
      hiveId: demoId(hive),
      at: at(day, 6),
      kind: 'colonyChange',
      change: 'moved',
      fromApiaryId: demoId(from),
      fromApiaryName: from,
      toApiaryId: demoId(to),
      toApiaryName: to,
      actId: demoId(`to ${to}`),
    }),
  )
}

/** Last season three hives went to a moor, which is now put away. */
function tripToTheMoor(): Change[] {
  return [
    entry('apiary', MOOR, { name: MOOR, createdAt: at(-360), putAway: true }),
    ...migration(-355, HOME, MOOR),
    entry('apiaryNote', 'moor note', {
      apiaryId: demoId(MOOR),
      at: at(-348),
      note: 'Bell heather is out. The farmer would have six hives next year.',
    }),
    ...takes('heather take', -328, SUPERS_FROM_MOOR, 'heather lot'),
    ...migration(-327, MOOR, HOME),
    entry('honeyLot', 'heather lot', {
      lotNumber: `${yearOf(on(-325))}-H1`,
      extractedOn: on(-325),
      lotKg: 46,
      variety: 'Heather',
      waterPercent: 19.2,
      bestBeforeOn: on(405),
    }),
  ]
}

/** The orchard's spring harvests are in a lot, and two takes wait for the extractor. */
export function honeyAndYards(): Change[] {
  return [
    ...tripToTheMoor(),
    entry('honeyLot', 'Old Orchard lot', {
      lotNumber: `${yearOf(on(-12))}-1`,
      extractedOn: on(-12),
      variety: 'Fruit blossom',
      waterPercent: 17.4,
      bestBeforeOn: on(718),
    }),
    entry('honeyLot', 'clover lot', {
      lotNumber: `${yearOf(on(-4))}-2`,
      extractedOn: on(-4),
      lotKg: 38.5,
      variety: 'Clover',
      waterPercent: 18.6,
      bestBeforeOn: on(726),
    }),
    ...takes('clover take', -7, { H4: 1, H6: 2 }, 'clover lot'),
    ...takes('bramble take', -2, { H1: 1, H8: 1 }),
    entry('apiaryNote', 'field note', {
      apiaryId: demoId(HOME),
      at: at(-10),
      note: 'The bramble has opened along the hedge.',
    }),
  ]
}
