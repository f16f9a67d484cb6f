import { events, hives as hivesTable } from '@/core/journal'
import { inDays } from '../testing/records'
import { expectShown, launch, phoneWithYard, pick, saved, tap, type, waitFor } from './support'

async function openJob(job, fill?) {
  const yard = await phoneWithYard(['H1', 'H2', 'H3'])
  await fill?.(yard.phone, yard.hives)
  await launch(yard.phone, `/apiary/${yard.apiary.id}`)
  await tap('Many hives at once')
  await tap(job)
  return yard
}

async function saveFor(count, phone) {
  await tap(`Save for ${count} hives`)
  await expectShown(`Saved for ${count} hives`)
  return (await saved(phone)).map(({ fields }) => fields)
}

it('writes a treatment for each chosen hive', async () => {
  const { phone, hives } = await openJob('Treat')

  await tap('Hives: All 3 hives')
  await tap('H2')
  await tap('Done')
  await type('Product', 'Strips')

  expect(await saveFor(2, phone)).toMatchObject([
    { hiveId: hives[0].id, product: 'Strips' },
    { hiveId: hives[2].id, product: 'Strips' },
  ])
})

it('shares a total out evenly, even one above a single record’s limit', async () => {
  const { phone } = await openJob('Harvest')

  await tap('The amount is: In total')
  await type('Honey', '1200')

  expect((await saveFor(3, phone)).map(({ honeyKg }) => honeyKg)).toEqual([400, 400, 400])
})

it('says what an amount for each hive comes to', async () => {
  await openJob('Feed')

  await type('Amount', '2,5')

  await expectShown('2.5 kg for each hive, 7.5 kg in total.')
})

it('names the hives under withdrawal before a harvest', async () => {
  const { phone } = await openJob('Harvest', ({ add }, hives) =>
    add('event', {
      hiveId: hives[1].id,
      kind: 'treatment',
      product: 'Strips',
      at: inDays(-2),
      withdrawalDays: 10,
    }),
  )

  await type('Honey', '10')
  await saveFor(3, phone)

  expect(phone.dialogs.asked[0].message).toMatch(/^H2 is under treatment or withdrawal/)
})

it('takes back every record with one Undo', async () => {
  const { phone } = await openJob('Feed')
  await type('Amount', '2')
  await saveFor(3, phone)

  await tap('Undo')

  await waitFor(async () => expect(await phone.read((db) => db.$count(events))).toBe(0))
})

it('gives each hive its own flag back on Undo', async () => {
  const { phone } = await openJob('Set flag', ({ add }, [{ apiaryId }]) =>
    add('hive', { apiaryId, name: 'H4', flag: 'blue' }),
  )
  await tap('Flag: Red')
  await saveFor(4, phone)

  await tap('Undo')

  const flags = async () =>
    (await phone.read((db) => db.select().from(hivesTable).orderBy(hivesTable.name))).map(
      ({ flag }) => flag,
    )
  await waitFor(async () => expect(await flags()).toEqual(['none', 'none', 'none', 'blue']))
})

it('adds a task to each hive', async () => {
  const { phone, hives } = await openJob('Add a task to each')

  await type('Title', 'Fit mouse guards')

  expect((await saveFor(3, phone)).map(({ hiveId }) => hiveId)).toEqual(hives.map(({ id }) => id))
})

describe('a move to an apiary that has one of the names', () => {
  async function moveToOrchard() {
    const yard = await openJob('Move', async ({ add }) =>
      add('hive', { apiaryId: (await add('apiary', { name: 'Orchard' })).id, name: 'h3' }),
    )
    await pick('To apiary', 'Orchard')
    return yard
  }

  it('lists the hives concerned', async () => {
    await moveToOrchard()

    await expectShown(/^Name already used there: H3\./)
  })

  it('moves none of the hives', async () => {
    const { phone } = await moveToOrchard()

    await tap('Save for 3 hives')

    await expectShown(/^Not saved/)
    expect(await saved(phone)).toEqual([])
  })
})

it('adds H1 to H15 in one form', async () => {
  const { phone, apiary } = await phoneWithYard([])
  await launch(phone, `/hive/new?apiaryId=${apiary.id}`)

  await type('Name', 'H1')
  await tap('Add several at once')
  await tap('Number of hives: 1')
  await tap('Number of hives: 15')
  await tap('Save')

  const names = (await saved(phone)).map(({ fields }) => fields.name)
  expect(names.join(' ')).toBe('H1 H2 H3 H4 H5 H6 H7 H8 H9 H10 H11 H12 H13 H14 H15')
})
