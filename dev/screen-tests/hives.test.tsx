import { inDays } from '../testing/records'
import {
  expectShown,
  launch,
  phoneWithHive,
  pick,
  pickDate,
  saved,
  tap,
  tapAll,
  textsInList,
  type,
  waitFor,
} from './support'

describe('the Hives tab', () => {
  async function launchWithThreeHives() {
    const { phone, hive } = await phoneWithHive()
    const another = (given) => phone.add('hive', { ...hive, id: undefined, ...given })
    const h10 = await another({ name: 'H10', flag: 'blue' })
    const h2 = await another({ name: 'H2', status: 'queenless' })
    await phone.add('inspection', { hiveId: hive.id, at: inDays(0) })
    await phone.add('inspection', { hiveId: h2.id, at: inDays(-3) })
    await phone.add('inspection', { hiveId: h10.id, at: inDays(-9) })
    await phone.add('task', { hiveId: hive.id, dueAt: inDays(-1) })
    await launch(phone, '/hives')
  }

  const expectHives = (names) => waitFor(() => expect(textsInList(/^H\d+$/)).toEqual(names))

  it('sorts names as people count', async () => {
    await launchWithThreeHives()

    await expectHives(['H1', 'H2', 'H10'])
  })

  it('sorts the longest unseen first by last inspection', async () => {
    await launchWithThreeHives()

    await tap('By name')

    await expectHives(['H10', 'H2', 'H1'])
  })

  it('searches by name in any letter case', async () => {
    await launchWithThreeHives()

    await tap('Search')
    await type('Search by name', 'h2')

    await expectHives(['H2'])
  })

  it.each([
    [['Flag: Blue'], 'H10'],
    [['Status: Queenless'], 'H2'],
    [['Has overdue task'], 'H1'],
    [[/days\): Not set$/, /days\): 3$/], 'H10'],
  ])('filters by %p', async (taps, name) => {
    await launchWithThreeHives()

    await tap('Filters')
    await tapAll(...taps)
    await tap('Show 1 hive')

    await expectHives([name])
  })

  it('says so on both hives when two phones gave them one name', async () => {
    const { phone, apiary } = await phoneWithHive()
    await phone.add('hive', { apiaryId: apiary.id, name: 'h1' })

    await launch(phone, '/hives')

    await waitFor(() => expect(textsInList(/^Name used twice$/)).toHaveLength(2))
  })
})

describe('a hive', () => {
  it('takes a flag with a note', async () => {
    const { phone, hive } = await phoneWithHive()
    await launch(phone, `/hive/${hive.id}`)

    await tap('Set flag')
    await tap('Flag: Yellow')
    await type('What for?', 'Light on stores')
    await tap('Save')

    await expectShown('Yellow flag · Light on stores')
  })

  it('leaves the list when it is deleted', async () => {
    const { phone } = await phoneWithHive()
    await launch(phone, '/hives')

    await tap('H1')
    await tap('Edit hive')
    await tap('Delete hive')

    await expectShown('No hives yet')
  })
})

describe('the hive form', () => {
  it('changes nothing when saved as it was, even if the status shown is worked out', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('queen', { hiveId: hive.id, endedOn: '2025-06-01', endReason: 'lost' })
    await launch(phone, `/hive/${hive.id}/edit`)

    await tap('Save')

    expect(await saved(phone)).toEqual([])
  })

  it('changes only the date when that is changed', async () => {
    const { phone, hive } = await phoneWithHive()
    await launch(phone, `/hive/${hive.id}/edit`)

    await pickDate('Established', new Date(2023, 4, 31))
    await tap('Save')

    expect((await saved(phone)).map(({ fields }) => fields)).toEqual([
      { establishedOn: '2023-05-31' },
    ])
  })

  it('ends the open queen when queenless is chosen', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('queen', { hiveId: hive.id })
    await launch(phone, `/hive/${hive.id}/edit`)

    await pick('Status', 'Queenless')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([
      { type: 'queen', fields: { endReason: 'lost' } },
      { type: 'hive', fields: { status: 'queenless' } },
    ])
  })

  it('refuses a move to an apiary that has its name', async () => {
    const { phone, hive } = await phoneWithHive()
    const orchard = await phone.add('apiary', { name: 'Orchard' })
    await phone.add('hive', { apiaryId: orchard.id, name: 'h1' })
    await launch(phone, `/hive/${hive.id}/edit`)

    await pick('Apiary', 'Orchard')
    await tap('Save')

    await expectShown('Name already used in this apiary')
  })

  it('offers to mark a hive sold rather than delete its recent treatments', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', {
      hiveId: hive.id,
      kind: 'treatment',
      product: 'Strips',
      at: inDays(-1800),
    })
    await launch(phone, `/hive/${hive.id}/edit`)

    await tap('Delete hive')
    await tap('Mark as sold')

    expect((await saved(phone)).map(({ fields }) => fields)).toMatchObject([
      { change: 'sold' },
      { status: 'sold' },
    ])
  })
})
