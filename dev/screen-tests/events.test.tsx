import { dayOf } from '@broodbook/domain/dates'
import { events } from '@/core/journal'
import { inDays } from '../testing/records'
import {
  expectShown,
  launch,
  phoneWithHive,
  pick,
  pickDate,
  screen,
  tap,
  tapAll,
  textsInList,
  type,
  waitFor,
  type Phone,
} from './support'

async function startEvent(...choices: string[]) {
  await tapAll('Add event', ...choices)
}

function expectSent(phone: Phone, fields: object[]) {
  return waitFor(() =>
    expect(phone.server.changes.map((change) => change.fields)).toMatchObject(fields),
  )
}

const strips = { kind: 'treatment', product: 'Strips', withdrawalDays: 10 } as const

describe('a treatment', () => {
  const lastYear = { at: inDays(-300), lastDayOn: dayOf(inDays(-258)), batchNumber: 'B7' }

  async function repeatLastYear(...choices: string[]) {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, ...strips, ...lastYear })
    await launch(phone, `/hive/${hive.id}`)
    await startEvent('Treatment', 'As last time: Strips', ...choices, 'Save')
    await expectShown(/^Under treatment with Strips/)
    return { phone, hive }
  }

  it('is filled in from its last use', async () => {
    const { phone } = await repeatLastYear()

    await expectSent(phone, [
      { batchNumber: 'B7', lastDayOn: dayOf(inDays(42)), withdrawalEndsOn: dayOf(inDays(52)) },
    ])
  })

  it('adds a task to take it out', async () => {
    const { phone, hive } = await repeatLastYear('Remind me to take it out')

    await expectSent(phone, [{ title: 'Take out Strips', hiveId: hive.id }, { product: 'Strips' }])
  })

  it('lasts as long as its last use when it is then back-dated', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, ...strips, ...lastYear })
    await launch(phone, `/event/new?hiveId=${hive.id}&kind=treatment`)

    await tap('As last time: Strips')
    await pickDate('Date', new Date(inDays(-2)))
    await tap('Save')

    await expectSent(phone, [{ lastDayOn: dayOf(inDays(40)) }])
  })

  it('asks before its last use replaces what was typed', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, ...strips, ...lastYear })
    await launch(phone, `/event/new?hiveId=${hive.id}&kind=treatment`)
    phone.dialogs.answer = false

    await type('Dose', '2 strips')
    await tap('As last time: Strips')

    expect(phone.dialogs.asked).toMatchObject([{ title: 'Discard your changes?' }])
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2 strips')
  })

  it('opens with its legal fields unfolded, to be completed', async () => {
    const { phone, hive } = await phoneWithHive()
    const { id } = await phone.add('event', { hiveId: hive.id, ...strips })
    await launch(phone, `/event/${id}?complete=1`)

    await type('Batch number', 'B8')
    await tap('Save')

    await expectSent(phone, [{ batchNumber: 'B8' }])
  })

  it('marks a harvest that was entered before it', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, kind: 'harvest', at: inDays(-2), honeyKg: 9 })
    await launch(phone, `/hive/${hive.id}`)

    await startEvent('Treatment')
    await pickDate('Date', new Date(inDays(-5)))
    await type('Product', 'Oxalic acid')
    await type('Withdrawal period', '3')
    await tap('Save')

    await expectShown('During treatment or withdrawal')
  })
})

describe('a harvest under withdrawal', () => {
  async function saveHarvest({ confirmed }) {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, ...strips, at: inDays(-5) })
    await launch(phone, `/hive/${hive.id}`)
    await expectShown(/^Under withdrawal after Strips/)
    await startEvent('Harvest')
    await type('Honey', '11,5')
    await type('Frames taken', '8')
    phone.dialogs.answer = confirmed
    await tap('Save')
    await waitFor(() => expect(phone.dialogs.asked[0]?.message).toMatch(/^H1 is under treatment/))
    return phone
  }

  it('is not saved unless it is confirmed', async () => {
    const phone = await saveHarvest({ confirmed: false })

    expect(await phone.read((db) => db.select().from(events))).toMatchObject([strips])
  })

  it('stays marked once it is confirmed', async () => {
    await saveHarvest({ confirmed: true })

    await expectShown('11.5 kg from 8 frames')
    await expectShown('During treatment or withdrawal')
  })
})

describe('a colony change', () => {
  it('splits into a new hive, which its entry leads to', async () => {
    const { phone, hive } = await phoneWithHive()
    await launch(phone, `/hive/${hive.id}`)

    await startEvent('Colony change', 'Split')
    await type('Name of the new hive', 'H2')
    await tap('The queen goes to: H1')
    await tap('Save')
    await tap('Bees taken to H2')
    await tap('Open H2')

    await expectShown('Bees taken from H1')
  })

  it('merges into the chosen hive', async () => {
    const { phone, apiary, hive } = await phoneWithHive()
    await phone.add('hive', { name: 'H2', apiaryId: apiary.id })
    await launch(phone, `/hive/${hive.id}`)

    await startEvent('Colony change', 'Merge')
    await pick('Receiving hive', 'H2 · North Field')
    await tap('Save')

    await expectShown('Merged into H2')
  })

  it('moves under another name when its own is taken there', async () => {
    const { phone, hive } = await phoneWithHive()
    const heath = await phone.add('apiary', { name: 'Heath' })
    await phone.add('hive', { name: 'h1', apiaryId: heath.id })
    await launch(phone, `/hive/${hive.id}`)

    await startEvent('Colony change', 'Move')
    await pick('To the apiary', 'Heath')
    await tap('Save')
    await expectShown('Name already used in this apiary')
    await type('Its name there', 'H9')
    await tap('Save')

    await expectShown('From North Field to Heath · Until then “H1”')
  })

  it('requeens through Replace queen', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('queen', { hiveId: hive.id })
    await launch(phone, `/hive/${hive.id}`)

    await startEvent('Colony change', 'Requeen', 'Save')

    await expectShown('Requeened')
    expect(textsInList(/^(New queen|Queen gone)$/)).toEqual([
      'New queen',
      'Queen gone',
      'New queen',
    ])
  })
})
