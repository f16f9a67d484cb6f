import { expect, it } from 'vitest'
import { reassign, type Assignment } from '.'

const at = (hour: number) => new Date(Date.UTC(2026, 5, 1, hour)).toISOString()

/** One move an hour, from 1:00. Each is its hive, and the hive whose readings it takes along. */
function after(...moves: [string | null, string?][]) {
  return moves.reduce<Assignment[]>(
    (stays, [hiveId, takeReadingsFrom = null], index) =>
      reassign(stays, { hiveId, takeReadingsFrom }, at(index + 1)),
    [],
  )
}

const hivesOf = (stays: Assignment[]) => stays.map(({ hiveId }) => hiveId)

it('gives the first hive the whole history', () => {
  expect(after(['H1'])).toEqual([{ hiveId: 'H1', from: null, until: null }])
})

it('leaves the earlier readings behind on a move', () => {
  expect(after(['H1'], ['H2'])).toEqual([
    { hiveId: 'H1', from: null, until: at(2) },
    { hiveId: 'H2', from: at(2), until: null },
  ])
})

it('gives no hive the time that a device spent in the shed', () => {
  expect(after(['H1'], [null], ['H2'])).toMatchObject([{ until: at(2) }, { from: at(3) }])
})

it('does not change when it is made twice', () => {
  expect(after(['H1'], ['H1'])).toEqual(after(['H1']))
})

it('takes the readings along from a hive that was a mistake', () => {
  expect(after(['H1'], ['H2', 'H1'])).toEqual([{ hiveId: 'H2', from: null, until: null }])
})

it('takes them along when the keeper thinks of it only after the move', () => {
  expect(hivesOf(after(['H1'], ['H2'], ['H2', 'H1']))).toEqual(['H2', 'H2'])
})

it('takes them along after the device was taken off', () => {
  expect(hivesOf(after(['H1'], [null], ['H2', 'H1']))).toEqual(['H2', 'H2'])
})

it('leaves an earlier hive its own readings, even when the correction is sent twice', () => {
  expect(hivesOf(after(['H1'], ['H2'], ['H3', 'H2'], ['H3', 'H2']))).toEqual(['H1', 'H3'])
})
