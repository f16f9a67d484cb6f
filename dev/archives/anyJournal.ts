import { journalOf, type AnyRecord, type WholeJournal } from '@broodbook/domain/archive'
import { KNOWN_FEEDS } from '@broodbook/domain/feeding'
import * as records from '@broodbook/domain/records'
import fc from 'fast-check'
import { a } from '../testing/records'

const AWKWARD = [
  '=2+2',
  "'=1",
  "'",
  '-',
  '@A1',
  '<b>',
  '"',
  ', "',
  ';',
  '\t',
  'a\nb',
  'n/a',
  'Total',
]

const oneOf = <T>(values: readonly T[]): fc.Arbitrary<T> => fc.constantFrom(...values)
const some = <T>(one: fc.Arbitrary<T>): fc.Arbitrary<T[]> => fc.array(one, { maxLength: 3 })

const text = some(fc.oneof(oneOf(AWKWARD), fc.string({ unit: 'grapheme', maxLength: 3 }))).map(
  (parts) => parts.join('').normalize().trim() || 'a',
)
const at = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString())
const day = at.map((instant) => instant.slice(0, 10))
const kg = fc.nat(999_999).map((grams) => grams / 1000)
const score = fc.option(fc.integer({ min: 1, max: 5 }))

const inspection = fc.record({
  at,
  note: text,
  queenSeen: fc.option(oneOf(records.QUEEN_SEEN)),
  eggsSeen: fc.option(fc.boolean()),
  broodPattern: score,
  temperament: score,
  framesOfBees: fc.option(fc.nat(60).map((halves) => halves / 2)),
  swarmSigns: fc.option(oneOf(records.SWARM_SIGNS)),
  cellStage: fc.option(oneOf(records.CELL_STAGES)),
  cellPurpose: fc.option(oneOf(records.CELL_PURPOSES)),
  framesOfBrood: fc.option(fc.nat(records.MAX_FRAMES_OF_BROOD)),
  supers: fc.option(fc.nat(records.MAX_SUPERS)),
  healthSigns: fc.subarray([...records.HEALTH_SIGNS]),
  weightKg: fc.option(kg),
})

const event = fc.oneof(
  fc.record({
    at,
    kind: fc.constant('treatment'),
    product: text,
    dose: fc.option(text),
    supplierAddress: fc.option(text),
    purchasedOn: fc.option(day),
    withdrawalDays: fc.option(fc.nat(60)),
  }),
  fc.record({
    at,
    kind: fc.constant('feeding'),
    feedType: fc.option(fc.oneof(oneOf(KNOWN_FEEDS), text)),
    amountKg: kg,
  }),
  fc.record({ at, kind: fc.constant('harvest'), honeyKg: kg, frames: fc.option(fc.nat(500)) }),
  fc.record({ at, kind: fc.constant('note'), note: text }),
)

const colony = fc.record({
  apiary: fc.record({ name: text, notes: text }),
  hive: fc.record({
    // An import reads a lone ditto mark as the hive of the row above.
    name: text.map((name) => (name === '"' ? '"a' : name)),
    type: oneOf(records.HIVE_TYPES),
    origin: oneOf(records.HIVE_ORIGINS),
    status: oneOf(['active', 'dead', 'sold', 'merged'] as const),
    flag: oneOf(records.FLAGS),
    flagNote: text,
    establishedOn: day,
  }),
  queen: fc.record({ markNumber: fc.option(text), startedOn: day }),
  observations: some(fc.record({ date: day, text })),
  inspections: some(inspection),
  events: some(event),
  boxChanges: some(fc.record({ at, supersAdded: fc.integer({ min: -3, max: 3 }) })),
  counts: some(fc.record({ at, perDay: fc.double({ min: 0, max: 500, noNaN: true }) })),
  washes: some(fc.record({ at, mites: fc.nat(60), washMethod: oneOf(records.WASH_METHODS) })),
  lot: fc.record({ lotNumber: text, extractedOn: day, lotKg: fc.option(kg), variety: text }),
  takes: some(fc.record({ at, supersTaken: fc.nat(3), note: text })),
  weighings: some(fc.record({ at, weightKg: fc.nat(90) })),
  plans: some(fc.record({ at, leftWith: oneOf(records.LEFT_WITH) })),
  task: fc.record({ title: text, dueAt: at, repeat: oneOf(records.REPEATS) }),
  message: fc.record({ at, text }),
})

/** Journals with every type of record and link, and with text that is hard on a CSV file. */
export const anyJournal: fc.Arbitrary<WholeJournal> = some(colony).map((colonies) => {
  const parts = colonies.map((given, index): Partial<WholeJournal> => {
    const apiary = a('apiary', { ...given.apiary, name: `${given.apiary.name} ${index}` })
    const hive = a('hive', { ...given.hive, apiaryId: apiary.id })
    const hiveId = hive.id
    const queen = a('queen', { ...given.queen, hiveId })
    const task = a('task', { ...given.task, hiveId })
    const lot = a('honeyLot', { ...given.lot, lotNumber: `${given.lot.lotNumber} ${index}` })
    return {
      apiary: [apiary],
      hive: [hive],
      queen: [queen],
      queenObservation: given.observations.map((one) =>
        a('queenObservation', { ...one, queenId: queen.id }),
      ),
      inspection: given.inspections.map((one) => a('inspection', { ...one, hiveId })),
      event: [
        ...given.events.map((one) => a('event', { ...one, hiveId })),
        a('event', { hiveId, kind: 'colonyChange', change: 'moved', toApiaryId: apiary.id }),
      ],
      boxChange: given.boxChanges.map((one) => a('boxChange', { ...one, hiveId })),
      varroaCount: given.counts.map((one) => a('varroaCount', { ...one, hiveId })),
      miteWash: given.washes.map((one) => a('miteWash', { ...one, hiveId })),
      honeyLot: [lot],
      honeyTake: given.takes.map((one) => a('honeyTake', { ...one, hiveId, lotId: lot.id })),
      apiaryNote: [a('apiaryNote', { apiaryId: apiary.id, note: given.apiary.notes })],
      weighing: given.weighings.map((one) => a('weighing', { ...one, hiveId })),
      queenPlan: given.plans.map((one) => a('queenPlan', { ...one, hiveId })),
      task: [task, a('task', { apiaryId: apiary.id, previousTaskId: task.id })],
      chatMessage: [
        a('chatMessage', {
          ...given.message,
          citations: [{ recordType: 'hive', recordId: hiveId }],
        }),
      ],
    }
  })
  return journalOf((type) => parts.flatMap((part): AnyRecord[] => part[type] ?? []))
})
