import { randomUUID } from 'node:crypto'
import {
  recordSchemas,
  type NewFields,
  type RecordOf,
  type RecordType,
} from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'

const LONG_AGO = '2025-05-01T09:00:00.000Z'
const SOME_PARENT = '00000000-0000-4000-8000-000000000000'

export type Given<T extends RecordType> = Partial<RecordOf<T>>

const USUAL: { [T in RecordType]: NewFields<T> } = {
  apiary: { name: 'North Field', createdAt: LONG_AGO },
  hive: {
    apiaryId: SOME_PARENT,
    name: 'H1',
    type: 'dadant',
    origin: 'swarm',
    establishedOn: '2024-05-01',
    status: 'active',
  },
  queen: {
    hiveId: SOME_PARENT,
    year: 2024,
    origin: 'purchased',
    markColor: 'green',
    startedOn: '2024-06-01',
  },
  queenObservation: { queenId: SOME_PARENT, date: '2025-05-01', text: 'Laying well' },
  inspection: { hiveId: SOME_PARENT, at: LONG_AGO },
  event: { hiveId: SOME_PARENT, at: LONG_AGO, kind: 'note' },
  boxChange: { hiveId: SOME_PARENT, at: LONG_AGO },
  weighing: { hiveId: SOME_PARENT, at: LONG_AGO, weightKg: 38 },
  queenPlan: { hiveId: SOME_PARENT, at: LONG_AGO, leftWith: 'openCells' },
  miteWash: { hiveId: SOME_PARENT, at: LONG_AGO, mites: 3, bees: 300 },
  honeyLot: { lotNumber: '2025-1', extractedOn: '2025-05-02' },
  honeyTake: { hiveId: SOME_PARENT, at: LONG_AGO },
  apiaryNote: { apiaryId: SOME_PARENT, at: LONG_AGO },
  varroaCount: {
    hiveId: SOME_PARENT,
    at: LONG_AGO,
    finalCount: 7,
    days: 7,
    perDay: 1,
    severity: 'low',
  },
  task: { title: 'Add supers', dueAt: LONG_AGO },
  chatMessage: { role: 'user', text: 'Which hives need attention?', at: LONG_AGO },
}

/** A valid record, with usual values for whatever a test does not care about. */
export function a<T extends RecordType>(type: T, given: Given<T> = {}): RecordOf<T> {
  const fields: object = recordSchemas[type].parse({ ...USUAL[type], ...given })
  return { ...fields, id: given.id ?? randomUUID() } as RecordOf<T>
}

/** The change that creates a record, as a phone would send it. */
export function creation<T extends RecordType>(
  type: T,
  given?: Given<T>,
  updatedAt = LONG_AGO,
): Change {
  const { id, ...fields } = a(type, given)
  return { type, id, updatedAt, fields }
}

/** The instant some days from now, at this time of day. Negative days are in the past. */
export function inDays(days: number): string {
  const date = new Date()
  date.setDate(date.getDate() + days)
  return date.toISOString()
}

/** The instant of a time such as `2027-05-14T12:00`, in whatever zone the test runs. */
export function localTime(time: string): string {
  return new Date(time).toISOString()
}
