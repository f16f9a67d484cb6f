import type { Member } from '@broodbook/domain/acts'
import { boxesAfter, UNKNOWN_BOXES } from '@broodbook/domain/boxes'
import type { ReactNode } from 'react'
import { EventEntry } from './EventEntry'
import { InspectionEntry } from './InspectionEntry'
import { ObservationEntry, QueenEntry } from './QueenEntries'

/** A record's card apart from its hive's history. Null where a card needs that, or there is none. */
export function drawRecord({ type, record }: Member): ReactNode {
  if (type === 'inspection') {
    const boxes = { before: UNKNOWN_BOXES, after: boxesAfter(UNKNOWN_BOXES, record) }
    return <InspectionEntry inspection={record} boxes={boxes} ofEarlierColony={false} />
  }
  if (type === 'event') return <EventEntry event={record} underTreatment={false} />
  if (type === 'queen') return <QueenEntry type="arrival" at={record.startedOn} queen={record} />
  return type === 'queenObservation' ? <ObservationEntry observation={record} /> : null
}
