import { expect, it } from 'vitest'
import { currentHive, jumpTo, pass, skipTheRest } from '.'

const hives = [{ id: 'a' }, { id: 'b' }, { id: 'c' }]
const fresh = { apiaryId: 'yard', startedAt: '', passed: {}, atHiveId: null }

it('starts at the first hive', () => {
  expect(currentHive(fresh, hives).id).toBe('a')
})

it('goes on from the hive that was jumped to', () => {
  expect(currentHive(pass(jumpTo(fresh, 'b'), 'b', 'visit'), hives).id).toBe('c')
})

it('comes back to the hives that a jump left out', () => {
  expect(currentHive(pass(fresh, 'c', 'visit'), hives).id).toBe('a')
})

it('can go back to a skipped hive', () => {
  expect(currentHive(jumpTo(skipTheRest(fresh, hives), 'b'), hives).id).toBe('b')
})

it('goes on when the hive it stood at has been deleted', () => {
  expect(currentHive(jumpTo(pass(fresh, 'a', null), 'gone'), hives).id).toBe('b')
})

it('keeps its inspections when it is ended early', () => {
  expect(skipTheRest(pass(fresh, 'a', 'visit'), hives).passed).toEqual({
    a: 'visit',
    b: null,
    c: null,
  })
})
