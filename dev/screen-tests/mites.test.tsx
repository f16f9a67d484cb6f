import { events, miteWashes } from '@/core/journal'
import { localTime } from '../testing/records'
import { startSeries } from '../testing/series'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  phoneWithYard,
  saved,
  setClock,
  tap,
  type,
  waitFor,
} from './support'

beforeEach(() => setClock('2026-08-01T12:00'))
afterEach(() => jest.useRealTimers())

async function count(field, number) {
  await tap(`${field}: Not set`)
  await tap(`${field}: ${number}`)
}

async function washYard(mitesOf) {
  await tap('Many hives at once')
  await tap('Mite washes')
  for (const [hive, mites] of Object.entries(mitesOf)) await count(hive, mites)
  await tap(/^Save \d washes/)
  await expectShown(/washes saved/)
}

it('takes a yard from a count through a series to the recount and the register', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2', 'H3'])
  const comeBack = (day, path) => {
    setClock(`2026-08-${day}T12:00`)
    return launch(phone, path)
  }

  await launch(phone, `/apiary/${apiary.id}`)
  await washYard({ H1: 12, H2: 15, H3: 3 })
  await expectShown('Too many mites')
  await tap('to treat')

  await tap('Treat 2 hives')
  await type('Product', 'Oxalic acid')
  await tap('Method: Vaporised')
  await tap('Repeat it as a series')
  await count('Every … days', 5)
  await count('Times in all', 2)
  await type('Withdrawal period', '0')
  await expectShown('No harvest up to and including 6 Aug 2026.')
  await tap('Remind me to count again')
  await tap('Save for 2 hives')
  await expectShown('Pass 2 of 2, due 6 Aug')

  await comeBack('07', '/tasks')
  await tap(/^Done: Oxalic acid, pass 2 of 2/)
  await tap('Record for 2 hives')
  await expectShown(/^Done\s·\sToday/)
  await expectShown('Count mites again after Oxalic acid')

  await comeBack('21', `/apiary/${apiary.id}`)
  await washYard({ H1: 3, H2: 9 })
  await tap('to treat')
  await expectShown('4% → 1%, within the limit')
  await expectShown('5% → 3%, over the limit')
  await expectShown('Treat 1 hive')

  await launch(phone, '/register')
  await expectShown('2 treatments')
  await tap(/Pass 1 of 2/)
  await type('Quantity used', '2 g')
  await tap('Save for 2 hives')
  await expectShown(/^Missing: Supplier/)
  const quantities = await phone.read((db) => db.select({ quantity: events.quantity }).from(events))
  expect(quantities).toEqual(Array(4).fill({ quantity: '2 g' }))
}, 180_000)

it('saves a wash from a hive with no keyboard, as a record that is no board count', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}`)

  await tap('Add event')
  await tap('Mite wash')
  await count('Mites found', 9)
  await tap('Save')

  await expectShown('3.0% · high')
  expect(await saved(phone)).toMatchObject([{ type: 'miteWash', fields: { mites: 9, bees: 300 } }])
})

it('corrects the bees of a whole list, and the mites of one hive only', async () => {
  const { phone, hives } = await phoneWithYard(['H1', 'H2'])
  const inList = ({ id }) => phone.add('miteWash', { hiveId: id, actId: hives[0].id, mites: 3 })
  const [wash] = await Promise.all(hives.map(inList))
  await launch(phone, `/wash/${wash.id}`)

  await tap('Mites found: one more')
  await tap(/All 2/)
  await type('Bees', '500')
  await tap('Save')
  await saved(phone)

  expect(
    await phone.read((db) => db.select().from(miteWashes).orderBy(miteWashes.mites)),
  ).toMatchObject([
    { mites: 3, bees: 500 },
    { mites: 4, bees: 500 },
  ])
})

describe('2.6 a day in November', () => {
  async function openHive(preferences?) {
    setClock('2026-11-20T12:00')
    const { phone, hive } = await phoneWithHive(preferences)
    const board = { finalCount: 18, days: 7, perDay: 18 / 7, severity: 'low' }
    await phone.add('varroaCount', { ...board, hiveId: hive.id, at: localTime('2026-11-15T12:00') })
    await launch(phone, `/hive/${hive.id}`)
    await expectShown('2.6 a day · low')
  }

  it('needs attention', async () => {
    await openHive()

    await expectShown('2.6 mites a day on 15 Nov, over the month’s limit of 1')
  })

  it('needs none with the limits switched off', async () => {
    await openHive({ miteLimits: false })

    await expectGone(/limit|Needs attention/)
  })
})

it('asks before treating a hive with supers on', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('boxChange', { hiveId: hive.id, supers: 1, at: localTime('2026-07-01T12:00') })
  await launch(phone, `/event/new?hiveId=${hive.id}&kind=treatment`)

  await type('Product', 'Thymol')
  await tap('Save')

  await waitFor(() => expect(phone.dialogs.asked[0]?.message).toMatch(/^H1 has supers on/))
})

describe('a pass', () => {
  async function tickSecondPass() {
    const { phone, hives } = await phoneWithYard(['H1', 'H2'])
    await phone.write((writer) => startSeries(writer, hives))
    await launch(phone, '/tasks')
    await tap('Done: Pass 2')
    return () => phone.read((db) => db.$count(events))
  }

  it('that is skipped records nothing, and says so', async () => {
    const countEntries = await tickSecondPass()

    await tap('Skip this pass')

    await expectShown('No pass recorded · Today')
    expect(await countEntries()).toBe(2)
  })

  it('is deleted when its task is unticked', async () => {
    const countEntries = await tickSecondPass()
    await tap('Record for 2 hives')
    await expectShown(/^Done.*Today/)

    await tap('Done: Pass 2')

    await waitFor(async () => expect(await countEntries()).toBe(2))
  })
})

it('prints the keeper’s details on the register, and no EU marks once they are off', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', { hiveId: hive.id, kind: 'treatment', product: 'Thymol' })
  await launch(phone, '/register')

  await tap(/^Your details/)
  await type('Name', 'Hill Farm <Honey>')
  await tap('Mark missing details')
  await tap('Save')
  await expectGone(/^Missing/)
  await tap('Share PDF')

  await waitFor(() => expect(phone.printer.printed[0]?.html).toContain('Hill Farm &lt;Honey&gt;'))
  expect(phone.printer.printed[0].html).not.toMatch(/ missing<|2019\/6|Photo on file|0 days/)
})
