import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { at, demoId, entry } from './entry'

type Given = Omit<NewFields<'event'>, 'hiveId' | 'kind'>

function change(hive: string, act: string, fields: Given): Change {
  return entry('event', `${hive} ${act}`, {
    hiveId: demoId(hive),
    kind: 'colonyChange',
    actId: demoId(act),
    ...fields,
  })
}

function halfOfSplit(hive: string, direction: Given['direction'], other: string): Change {
  return change(hive, 'split', {
    at: at(-749),
    change: 'split',
    direction,
    otherHiveId: demoId(other),
    otherHiveName: other,
  })
}

/** A split, a move under a new name, and a hive that has had two colonies. */
export function colonyChanges(): Change[] {
  return [
    halfOfSplit('H6', 'to', 'H5'),
    halfOfSplit('H5', 'from', 'H6'),
    change('H16', 'move', {
      at: at(-200),
      change: 'moved',
      formerName: 'Nuc 2',
      fromApiaryId: demoId('North Field'),
      fromApiaryName: 'North Field',
      toApiaryId: demoId('Old Orchard'),
      toApiaryName: 'Old Orchard',
    }),
    change('H11', 'sale', { at: at(-470), change: 'sold', formerStatus: 'active' }),
    change('H11', 'restock', {
      at: at(-445),
      change: 'restocked',
      formerStatus: 'sold',
      origin: 'swarm',
    }),
  ]
}
