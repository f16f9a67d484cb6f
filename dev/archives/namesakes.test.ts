import { expect, it } from 'vitest'
import { a } from '../testing/records'
import { accountWith } from './account'

function accountWithHives(apiaryName: string, ...names: string[]) {
  const apiary = a('apiary', { name: apiaryName })
  const hive = names.map((name) => a('hive', { apiaryId: apiary.id, name }))
  const inspection = hive.map(({ id }) => a('inspection', { hiveId: id }))
  return accountWith({ apiary: [apiary], hive, inspection })
}

async function archiveOfMoor() {
  return (await accountWithHives('Moor', 'H1', 'H2')).exportZip()
}

it('joins an apiary and its hives to those of the same names', async () => {
  const account = await accountWithHives('moor', 'H1')

  await account.restore(await archiveOfMoor(), 'same')

  const { apiary, hive, inspection } = await account.records()
  expect(apiary).toMatchObject([{ name: 'moor' }])
  expect(hive).toMatchObject([{ name: 'H1' }, { name: 'H2', apiaryId: apiary[0]?.id }])
  expect(inspection.filter(({ hiveId }) => hiveId === hive[0]?.id)).toHaveLength(2)
})

it('numbers an apiary that is kept apart, and leaves its hives their names', async () => {
  const account = await accountWithHives('Moor', 'H1')

  await account.restore(await archiveOfMoor(), 'apart')

  expect(await account.records()).toMatchObject({
    apiary: [{ name: 'Moor' }, { name: 'Moor (2)' }],
    hive: [{ name: 'H1' }, { name: 'H1' }, { name: 'H2' }],
  })
})

it.each(['same', 'apart'] as const)('adds nothing more once the answer was “%s”', async (way) => {
  const [account, zip] = [await accountWithHives('Moor', 'H1'), await archiveOfMoor()]
  await account.restore(zip, way)

  expect(await account.restore(zip)).toBe(0)
})

it('numbers a deleted hive whose name a new one has taken', async () => {
  const apiary = a('apiary')
  const journalWithH1 = () => ({
    apiary: [apiary],
    hive: [a('hive', { apiaryId: apiary.id, name: 'H1' })],
  })
  const [before, now] = [await accountWith(journalWithH1()), await accountWith(journalWithH1())]

  await now.restore(await before.exportZip(), 'apart')

  expect((await now.records()).hive).toMatchObject([{ name: 'H1' }, { name: 'H1 (2)' }])
})
