import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { NO_FIGURES } from '@broodbook/domain/figures'
import { expect, it } from 'vitest'
import { readFigures } from './figures'

const MAY = '2026-05-01T09:00:00.000Z'
const JUNE = '2026-06-01T09:00:00.000Z'

async function figuresAfter(fill) {
  const journal = await emptyJournal()
  const hive = await journal.write(async (writer) => {
    const add = adder(writer)
    const made = await add('hive', { apiaryId: (await add('apiary')).id })
    await fill((type, given) => add(type, { hiveId: made.id, ...given }))
    return made
  })
  return (await journal.read((db) => readFigures(db))).get(hive.id)
}

it('takes each figure from the last visit that checked it', async () => {
  const figures = await figuresAfter(async (add) => {
    await add('inspection', { at: JUNE, framesOfBees: 12, framesOfStores: 0 })
    await add('inspection', { at: MAY, framesOfBees: 8, framesOfBrood: 4.5, framesOfStores: 3 })
  })

  expect(figures).toMatchObject({
    framesOfBees: { value: 12, at: JUNE },
    framesOfBrood: { value: 4.5, at: MAY },
    framesOfStores: { value: 0, at: JUNE },
    weightKg: null,
  })
})

it('takes the mites a day from the last count', async () => {
  const figures = await figuresAfter(async (add) => {
    await add('varroaCount', { at: JUNE, finalCount: 42, perDay: 6, severity: 'moderate' })
    await add('varroaCount', { at: MAY })
  })

  expect(figures.mites).toMatchObject({ value: 6, at: JUNE, severity: 'moderate' })
})

it('dates supers by the last inspection that left them on', async () => {
  const figures = await figuresAfter(async (add) => {
    await add('boxChange', { at: MAY, supersAdded: 2 })
    await add('inspection', { at: JUNE })
  })

  expect(figures.supers).toEqual({ value: 2, at: JUNE })
})

it('gives new bees none of the old colony’s figures', async () => {
  const figures = await figuresAfter(async (add) => {
    await add('inspection', { at: MAY, framesOfBees: 8, weightKg: 30, broodBoxes: 2, supers: 1 })
    await add('boxChange', { at: '2026-05-09T09:00:00.000Z', supersAdded: 1 })
    await add('varroaCount', { at: MAY })
    await add('event', { at: JUNE, kind: 'colonyChange', change: 'restocked' })
  })

  expect(figures).toEqual(NO_FIGURES)
})

it.each([
  ['2026-05-27', 'during'],
  ['2026-05-13', 'after'],
  ['2026-05-09', null],
])(
  'marks a week’s board read on 1 June, after a treatment until %s, as %s',
  async (lastDayOn, treated) => {
    const figures = await figuresAfter(async (add) => {
      await add('event', { at: MAY, kind: 'treatment', product: 'Thymol', lastDayOn })
      await add('varroaCount', { at: JUNE, days: 7 })
    })

    expect(figures.mites).toMatchObject({ treated })
  },
)

it.each([
  [MAY, JUNE, 'miteWash'],
  [JUNE, MAY, 'varroaCount'],
])('takes the newer of a board of %s and a wash of %s', async (boardAt, washAt, type) => {
  const figures = await figuresAfter(async (add) => {
    await add('varroaCount', { at: boardAt })
    await add('miteWash', { at: washAt })
  })

  expect(figures.mites).toMatchObject({ type, at: JUNE })
})
