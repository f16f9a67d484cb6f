import { sortBy } from 'es-toolkit/array/sortBy'
import { hiveIdOf, type Member } from '../acts'
import type { AnyFields } from '../records'
import type { ApiaryMaker } from './apiaryMaker'
import { contentOf } from './content'
import { addressKey } from './findHives'
import type { HiveMaker } from './hiveMaker'
import type { Incoming } from './identify'
import type { Planning } from './plan'
import type { Fault } from './problems'

/** The link from a record to its parent. A honey lot has none. */
export type Parent = Partial<Record<'hiveId' | 'apiaryId' | 'queenId', string>>

export interface Makers {
  apiaries: ApiaryMaker
  hives: HiveMaker
}

/** A file's hive that has been renamed since is where the file's rows went the last time. */
function formerAddresses(importedBefore: Map<Incoming, Member>): Map<string, string | null> {
  const named = [...importedBefore].filter(([{ entry }, member]) => entry.hive && hiveIdOf(member))
  return new Map(named.map(([{ entry }, member]) => [addressKey(entry), hiveIdOf(member)]))
}

function queenOf(
  { entry, day }: Incoming,
  hiveId: string,
  { held, plan }: Planning,
): string | undefined {
  const wanted: AnyFields = { ...entry.queen }
  const names = Object.keys(wanted)
  const fitting = [...held.queen, ...plan.records.queen].filter(
    (queen) => queen.hiveId === hiveId && contentOf(names, queen) === contentOf(names, wanted),
  )
  const inTurn = sortBy(fitting, ['startedOn'])
  return (inTurn.filter(({ startedOn }) => startedOn <= day).at(-1) ?? inTurn[0])?.id
}

/** Finds or makes each entry's parent. An observation whose queen is not known gets her hive. */
export function parentFinder(
  planning: Planning,
  { apiaries, hives }: Makers,
  importedBefore: Map<Incoming, Member>,
): (incoming: Incoming) => Parent | Fault {
  const formerly = formerAddresses(importedBefore)

  return (incoming) => {
    const { entry } = incoming
    if (entry.type === 'honeyLot') return {}
    if (!entry.hive && !entry.hiveKey) {
      if (entry.type !== 'task' && entry.type !== 'apiaryNote')
        return { cause: 'empty', column: 'hive' }
      return { apiaryId: (apiaries.find(entry) ?? apiaries.make(entry)).id }
    }
    const [hive, another] = hives.findHeld(incoming)
    if (another) return { cause: 'severalHives', column: 'hive', text: entry.hive }

    const hiveId = hive?.id ?? formerly.get(addressKey(entry)) ?? hives.findOrMake(incoming).id
    const queenId = entry.type === 'queenObservation' && queenOf(incoming, hiveId, planning)
    return queenId ? { queenId } : { hiveId }
  }
}
