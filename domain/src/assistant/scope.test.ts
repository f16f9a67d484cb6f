import { expect, it } from 'vitest'
import { scopeOf } from './scope'

const places = {
  apiary: [
    { id: 'north', name: 'North Field' },
    { id: 'garden', name: 'Garden' },
  ],
  hive: [
    ...['H1', 'H10', 'H10 split', '1', '2', 'A', 'Swarm', 'Zoë', '🐝'].map((name) => ({
      id: name,
      name,
      apiaryId: 'north',
    })),
    { id: 'garden H1', name: 'H1', apiaryId: 'garden' },
  ],
}

it.each([
  ['How is h1?', ['H1', 'garden H1']],
  ['How is H10’s queen?', ['H10']],
  ['How is H10 split?', ['H10 split']],
  ['How is H1 in the garden?', ['garden H1']],
  ['How is hive 10?', ['H10']],
  ['How is h-10?', ['H10']],
  ['Are any hives 10 days late?', []],
  ['How is zoe?', ['Zoë']],
  ['How are hives 1 and 2?', ['1', '2']],
  ['Was a queen seen in the last 2 inspections?', []],
  ['Which hives show swarm signs?', []],
])('takes “%s” to name the hives %j', (question, hiveIds) => {
  expect(scopeOf(question, places)).toMatchObject({ hiveIds, apiaryIds: [] })
})

it('takes an apiary’s name out of the question’s words', () => {
  expect(scopeOf('Mites at North Field?', places)).toEqual({
    hiveIds: [],
    apiaryIds: ['north'],
    otherWords: ['mites', 'at'],
  })
})
