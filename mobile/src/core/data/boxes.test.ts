import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { carryBoxes, UNKNOWN_BOXES } from '@broodbook/domain/boxes'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { readBoxesOfHive } from './boxes'
import { readBoxesFound, readBoxSteps } from './boxSteps'

const journal = await emptyJournal()

const may = (day) => `2026-05-0${day}T09:00:00.000Z`

async function newHive() {
  const { id } = await journal.write(async (writer) => {
    const add = adder(writer)
    return add('hive', { apiaryId: (await add('apiary')).id })
  })
  return {
    id,
    add: (type, given) => journal.write((writer) => adder(writer)(type, { hiveId: id, ...given })),
    supers: async () => (await journal.read((db) => readBoxesOfHive(db, id))).supers,
  }
}

it('counts a super that is entered late', async () => {
  const { add, supers } = await newHive()
  await add('inspection', { at: may(1), supers: 1 })
  await add('inspection', { at: may(8) })

  await add('boxChange', { at: may(4), supersAdded: 1 })

  expect(await supers()).toBe(2)
})

it('does not add a late entry to a count that was made since', async () => {
  const { add, supers } = await newHive()
  await add('inspection', { at: may(8), supers: 2 })

  await add('boxChange', { at: may(4), supersAdded: 1 })

  expect(await supers()).toBe(2)
})

it('follows a correction of an earlier count', async () => {
  const { add, supers } = await newHive()
  const visit = await add('inspection', { at: may(1), supers: 1 })
  await add('boxChange', { at: may(4), supersAdded: 1 })

  await journal.write((writer) => writer.update('inspection', visit.id, { supers: 3 }))

  expect(await supers()).toBe(4)
})

it('takes a super back when its entry is deleted', async () => {
  const { add, supers } = await newHive()
  const first = await add('boxChange', { at: may(1), supersAdded: 1 })
  await add('boxChange', { at: may(4), supersAdded: 1 })

  await journal.write((writer) => writer.remove('boxChange', first.id))

  expect(await supers()).toBe(1)
})

it('does not let a record that is moved later find its own supers', async () => {
  const { id, add } = await newHive()
  await add('inspection', { at: may(1), supers: 1 })
  const saved = await add('inspection', { at: may(4), supers: 2 })

  const found = await journal.read((db) => readBoxesFound(db, id, may(6), saved))

  expect(found.supers).toBe(1)
})

const at = fc.integer({ min: 1, max: 6 }).map(may)
const counts = {
  broodBoxes: fc.constantFrom(null, null, 1, 2),
  supers: fc.constantFrom(null, null, null, 0, 3),
}
const anyRecord = fc.oneof(
  fc.record({ type: fc.constant('inspection'), at, ...counts }),
  fc.record({ type: fc.constant('boxChange'), at, ...counts }),
  fc.record({ type: fc.constant('boxChange'), at, supersAdded: fc.integer({ min: -2, max: 2 }) }),
  fc.record({ type: fc.constant('event'), at, startsColony: fc.constant(true) }),
)

it('reads from the end of any history what the whole of it comes to', async () => {
  const property = fc.asyncProperty(fc.array(anyRecord, { maxLength: 9 }), async (history) => {
    const { id, add } = await newHive()
    const records = []
    for (const { type, ...given } of history) {
      const saved = await add(type, { kind: 'colonyChange', change: 'restocked', ...given })
      records.push({ ...given, id: saved.id })
    }
    const last = await add('inspection', { at: may(9) })
    const expected = carryBoxes(UNKNOWN_BOXES, [...records, last])
    const recent = [...records.filter((one) => one.at >= may(4)), last]

    const stepOf = await journal.read((db) => readBoxSteps(db, id, recent))

    expect(recent.map(stepOf)).toEqual(recent.map((one) => expected.get(one.id)))
    expect(await journal.read((db) => readBoxesOfHive(db, id))).toEqual(expected.get(last.id).after)
  })
  await fc.assert(property, { seed: 21, numRuns: 80 })
})
