import { expect, it } from 'vitest'
import { DEFAULT_PREFERENCES } from '../accounts'
import { UNKNOWN_BOXES } from '../boxes'
import { terms } from '../language'
import { inspectionFields } from '../records'
import { findingCells, warningsOf } from '.'

const found = (given) =>
  inspectionFields.parse({ hiveId: crypto.randomUUID(), at: '2027-05-01T10:00:00.000Z', ...given })

function cellsOf(given, boxes = { before: UNKNOWN_BOXES, after: UNKNOWN_BOXES }) {
  return findingCells({ inspection: found(given), boxes }, DEFAULT_PREFERENCES)
}

it('has a cell for a zero and for a no, and none for what was not checked', () => {
  expect(cellsOf({ eggsSeen: false, framesOfBrood: 0 })).toMatchObject([
    { label: 'Eggs', text: 'No', seen: false },
    { label: 'Brood', text: '0' },
  ])
})

it('gives an unknown queen neither a tick nor a cross', () => {
  expect(cellsOf({ queenSeen: 'unknown' })).toEqual([
    { name: 'queenSeen', label: 'Queen', text: '?' },
  ])
})

it('shows a super that was added', () => {
  const boxes = { before: { broodBoxes: null, supers: 1 }, after: { broodBoxes: null, supers: 2 } }

  expect(cellsOf({ supers: 2 }, boxes)).toMatchObject([
    { label: 'Supers', text: '2', change: '+1' },
  ])
})

it.each([
  [{ swarmSigns: 'chargedCells' }, ['Charged cells']],
  [
    { swarmSigns: 'chargedCells', cellStage: 'sealed', cellPurpose: 'supersedure' },
    ['Sealed queen cells · Supersedure'],
  ],
  // Another phone can correct the sign and leave its details behind.
  [{ swarmSigns: 'none', cellStage: 'open' }, []],
])('warns of %j as %j', (given, warnings) => {
  expect(warningsOf(found(given), terms.en)).toEqual(warnings)
})
