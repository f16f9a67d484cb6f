import { expect, it } from 'vitest'
import { listNames, nextFreeName, numberedNames, sameName, sortByName } from './names'

const sorted = (...names) => sortByName(names.map((name) => ({ name }))).map(({ name }) => name)

it('takes names that differ in spaces and letter case as one', () => {
  expect(sameName(' h1', 'H1')).toBe(true)
})

it('keeps H1 apart from H10', () => {
  expect(sameName('H1', 'H10')).toBe(false)
})

it('sorts as people count', () => {
  expect(sorted('H10', 'h2', 'H1')).toEqual(['H1', 'h2', 'H10'])
})

it('sorts an accented letter with its plain one', () => {
  expect(sorted('Zinnia', 'Érable', 'Borage')).toEqual(['Borage', 'Érable', 'Zinnia'])
})

it.each([
  ['H9', ['H9', 'H10']],
  ['A-09', ['A-09', 'A-10']],
  ['Nuc', ['Nuc 1', 'Nuc 2']],
])('counts on from %s', (first, names) => {
  expect(numberedNames(first, 2)).toEqual(names)
})

it.each([
  ['H4', ['H4', 'h5', 'H7'], 'H6'],
  ['Borage', ['Borage'], 'Borage 2'],
])('suggests a free name after %s', (name, taken, free) => {
  expect(nextFreeName(name, taken)).toBe(free)
})

it.each([
  ['H10 H8 H9 H11 H13', 'H8–H11, H13'],
  ['08 09 10 11', '08–11'],
  ['1 2 3', '1, 2, 3'],
  ['1 2 4 5', '1, 2, 4, 5'],
  ['A1 A2 B3 B4', 'A1, A2, B3, B4'],
])('lists %s as %s', (names, listed) => {
  expect(listNames(names.split(' ').map((name) => ({ name })))).toBe(listed)
})
