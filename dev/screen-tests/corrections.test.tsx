import { dayOf } from '@broodbook/domain/dates'
import { events, hives as hivesTable, queens, tasks } from '@/core/journal'
import { inDays } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithYard,
  pick,
  pickDate,
  saved,
  screen,
  tap,
  tapAll,
  type,
  waitFor,
} from './support'

/** Opens H1, which has a queen, in a yard of three. */
async function openH1() {
  const yard = await phoneWithYard(['H1', 'H2', 'H3'])
  await yard.phone.add('queen', { hiveId: yard.hives[0].id })
  await launch(yard.phone, `/apiary/${yard.apiary.id}`)
  await tap(/^H1/)
  return yard
}

function expectRows(phone, table, rows: object[]) {
  return waitFor(async () =>
    expect(await phone.read((db) => db.select().from(table))).toMatchObject(rows),
  )
}

describe('a split', () => {
  const SPLIT = ['Add event', 'Colony change', /^Split/, /The new hive/, 'Save']

  it('says what its undo will do, and does it', async () => {
    const { phone } = await openH1()

    await tapAll(...SPLIT, 'Bees taken to H4', 'Undo split')

    await expectRows(phone, queens, [{ endedOn: null }])
    expect(phone.dialogs.asked[0].message?.split('\n')).toEqual([
      'The 2024 queen heads H1 again.',
      expect.stringMatching(/^“Split” of .* is removed from H1, H4\.$/),
      'The hive H4 is deleted.',
    ])
  })

  it('leads to a queen of the keeper’s own rearing', async () => {
    await openH1()

    await tapAll(...SPLIT, 'Queen & Colony', 'Add queen', 'Save')

    await expectShown('Own rearing')
  })

  it('into a hive that has a queen asks about her', async () => {
    const { phone } = await openH1()
    await tapAll(...SPLIT.slice(0, 3), 'The queen goes to: H1')

    await pick('The bees go to', 'H2 · North Field')
    await tapAll('What about the queen of H2?: She stays', 'Save')

    expect((await saved(phone)).map(({ type }) => type)).toEqual(['event', 'event'])
  })
})

describe('a colony that died', () => {
  const DIE = ['Add event', 'Colony change', 'Colony died', 'Save']

  it('is offered new bees, and no split, merge or second death', async () => {
    await openH1()

    await tapAll(...DIE, 'Add event', 'Colony change')

    await expectShown('New bees')
    expect(screen.queryAllByText(/^(Split|Merge|Colony died)$/)).toEqual([])
  })

  it('gets its queen back when Edit hive calls that a mistake', async () => {
    const { phone } = await openH1()
    await tapAll(...DIE, 'Edit hive')

    await pick('Status', 'Active')
    await tap('A mistake, or new bees?: A mistake')
    await expectShown(/^The 2024 queen heads H1 again/)
    await tap('Save')

    await expectRows(phone, queens, [{ endedOn: null }])
  })
})

it('moves the feed of a visit with its inspection', async () => {
  const { phone } = await openH1()
  await tapAll('Add inspection', 'Queen seen: Yes', 'Also done at this visit: Feeding')
  await type('Amount', '2')
  await tapAll('Save', 'Inspection', /^Today \d/)

  await pickDate('Date', new Date(inDays(-3)))
  await tapAll('Done', 'Save')

  await saved(phone)
  const [feed] = await phone.read((db) => db.select().from(events))
  expect(dayOf(feed.at)).toBe(dayOf(inDays(-3)))
})

describe('work on many hives', () => {
  async function startJob(job: string) {
    const { phone, apiary } = await phoneWithYard(['H1', 'H2'])
    await phone.add('hive', {
      apiaryId: apiary.id,
      name: 'H3',
      flag: 'red',
      flagNote: 'Suspected foulbrood',
    })
    await launch(phone, `/apiary/${apiary.id}`)
    await tapAll('Many hives at once', job)
    return phone
  }

  it.each([
    [['Delete event'], 2],
    [['Changes apply to: All 3', 'Undo for all 3'], 0],
  ])('is undone from one hive’s entry: %s', async (taps, left) => {
    const phone = await startJob('Feed')
    await type('Amount', '2')

    await tapAll('Save for 3 hives', /^H1/, 'Feeding', ...taps)

    await expectGone('Feeding')
    expect(await phone.read((db) => db.$count(events))).toBe(left)
  })

  it('has its tasks corrected at once', async () => {
    const phone = await startJob('Add a task to each')
    await type('Title', 'Fit guards')
    await tapAll('Save for 3 hives', 'H1 · North Field', 'Changes apply to: All 3')

    await type('Title', 'Fit mouse guards')
    await tap('Save')

    await expectRows(phone, tasks, Array(3).fill({ title: 'Fit mouse guards' }))
  })

  it('sets no flag until one is chosen, and names those that it would replace', async () => {
    await startJob('Set flag')

    await tap('Save for 3 hives')

    await expectShown('Choose a flag')
    await expectShown(/H3: Red flag · Suspected foulbrood/)
  })

  it('has its flags undone from one hive’s flag', async () => {
    const phone = await startJob('Set flag')

    await tapAll('Flag: Blue', 'Save for 3 hives', /^H1/, 'Set flag', 'Undo for all 3')

    await expectGone('Undo for all 3')
    const all = await phone.read((db) => db.select().from(hivesTable).orderBy(hivesTable.name))
    expect(all.map(({ flag }) => flag)).toEqual(['none', 'none', 'red'])
  })
})
