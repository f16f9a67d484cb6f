import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { honeyBookHtml } from '@broodbook/domain/honey'
import { expect, it } from 'vitest'
import { moveHives, readBoxesOfHive, readPortions, startAct } from '@/core/data'
import { findLotTrace, readHoneyBook } from '@/features/honey/queries'
import { everywhere, honeyOnScreens, SEASON } from './screens'
import { extraction, noon } from './yard'

it('counts a harvest once, whether it is in a lot or not', async () => {
  const { journal, add, hives, lot } = await extraction()
  const harvest = { kind: 'harvest', hiveId: hives[0].id, at: noon('2025-06-01') } as const
  await add('event', { ...harvest, honeyKg: 30, lotId: lot.id })
  await add('event', { ...harvest, honeyKg: 7 })

  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(97))
})

it('gives one hive its share of the whole lot', async () => {
  const { journal, hives } = await extraction()

  expect(await journal.read((db) => readPortions(db, { hiveIds: [hives[1].id] }))).toMatchObject([
    { kg: 30 },
  ])
})

it('keeps a lot’s weight when a take is deleted', async () => {
  const { journal, takes } = await extraction()

  await journal.write((writer) => writer.remove('honeyTake', takes[2].id))

  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(90))
})

it('counts nothing once the lot is deleted', async () => {
  const { journal, lot } = await extraction()

  await journal.write((writer) => writer.remove('honeyLot', lot.id))

  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(0))
})

it('moves a share to the season that its take is back-dated to', async () => {
  const { journal, takes } = await extraction()

  await journal.write((writer) =>
    writer.update('honeyTake', takes[0].id, { at: noon('2024-09-01') }),
  )

  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(75))
})

it('traces a lot to where its hives stood, and to what they were called', async () => {
  const { journal, hives, home, lot } = await extraction()

  await journal.write((writer) =>
    moveHives(startAct(writer), [{ id: hives[0].id, name: 'A' }], home.id, {
      at: noon('2025-08-01'),
    }),
  )

  const traced = await journal.read((db) => findLotTrace(db, lot.id))
  expect(traced?.portions.map((one) => `${one.hiveName} ${one.place.name}`).sort()).toEqual([
    'H1 Moor',
    'H2 Moor',
    'H3 Moor',
  ])
  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(90))
})

it('warns of a treatment that is entered later, and lists none from after the harvest', async () => {
  const { journal, add, hives, lot } = await extraction()
  const treatment = { kind: 'treatment', hiveId: hives[1].id } as const
  await add('event', {
    ...treatment,
    product: 'Strips',
    at: noon('2025-07-01'),
    withdrawalDays: 14,
  })
  await add('event', { ...treatment, product: 'Thymol', at: noon('2025-07-16') })

  expect(await journal.read((db) => findLotTrace(db, lot.id))).toMatchObject({
    warnings: ['withdrawal'],
    treatments: [{ product: 'Strips', hiveName: 'H2' }],
  })
})

it('takes the supers off the hive’s count', async () => {
  const { journal, add, hives } = await extraction()
  await add('boxChange', { hiveId: hives[1].id, at: noon('2025-06-01'), supers: 3 })

  expect(await journal.read((db) => readBoxesOfHive(db, hives[1].id))).toMatchObject({ supers: 1 })
})

it('prints a keeper’s words as text', async () => {
  const { journal, lot } = await extraction()
  await journal.write((writer) =>
    writer.update('honeyLot', lot.id, { lotNumber: '<i>', variety: '<i>', note: '<i>' }),
  )

  const html = honeyBookHtml(
    await journal.read((db) => readHoneyBook(db, SEASON)),
    DEFAULT_PREFERENCES,
  )

  expect(html.match(/<i>|&lt;i&gt;/g)).toEqual(Array(3).fill('&lt;i&gt;'))
})

it('prints how much is in no lot, and explains an estimate’s mark', async () => {
  const { journal, add, hives } = await extraction()
  const harvest = { kind: 'harvest', hiveId: hives[0].id, at: noon('2025-06-01') } as const
  await add('event', { ...harvest, honeyKg: 7, isEstimate: true })

  const html = honeyBookHtml(
    await journal.read((db) => readHoneyBook(db, SEASON)),
    DEFAULT_PREFERENCES,
  )

  expect(html).toMatch(/97\skg in all · 7\skg of it in no lot/)
  expect(html).toContain('≈ marks an estimate')
})
