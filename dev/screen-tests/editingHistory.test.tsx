import type { RecordRef, RecordType } from '@broodbook/domain/records'
import { openRecord } from '@/core/navigation'
import type { Given } from '../testing/records'
import {
  act,
  expectGone,
  launch,
  phoneWithHive,
  pickDate,
  tap,
  type,
  waitFor,
  type Phone,
} from './support'

const NEW_DAY = new Date(2025, 3, 20)

async function phoneWithHistory(unitWeight: 'kg' | 'lb') {
  const { phone, hive } = await phoneWithHive({ unitWeight })
  async function add<T extends RecordType>(recordType: T, given: Given<T>): Promise<RecordRef> {
    return { type: recordType, id: (await phone.add(recordType, { hiveId: hive.id, ...given })).id }
  }
  const queen = await add('queen', { markColor: 'red', endedOn: '2025-08-01', endReason: 'lost' })
  const observation = await add('queenObservation', { queenId: queen.id })
  const events = {
    treatment: await add('event', {
      kind: 'treatment',
      product: 'Acid ',
      dose: '',
      withdrawalDays: 3,
    }),
    strips: await add('event', {
      kind: 'treatment',
      product: 'Strips',
      lastDayOn: '2025-06-12',
      withdrawalDays: 10,
    }),
    feeding: await add('event', { kind: 'feeding', feedType: 'lightSyrup', amountKg: 2.460001 }),
    harvest: await add('event', { kind: 'harvest', honeyKg: 9.97903214, frames: 0 }),
    note: await add('event', { note: 'Woodpecker damage' }),
    move: await add('event', { kind: 'colonyChange', change: 'moved' }),
  }
  await launch(phone, '/hives')
  return { phone, queen, observation, events }
}

async function edit(record: RecordRef, change?: () => Promise<void>) {
  await act(async () => openRecord(record))
  await change?.()
  await tap('Save')
  await expectGone('Save')
}

function expectChanged(phone: Phone, fields: string[]) {
  const sent = () => phone.server.changes.flatMap((change) => Object.keys(change.fields))
  return waitFor(() => expect(sent()).toEqual(fields))
}

describe.each(['kg', 'lb'] as const)('in %s', (unit) => {
  it('sends nothing for records that are saved unchanged', async () => {
    const { phone, queen, observation, events } = await phoneWithHistory(unit)

    for (const record of [queen, observation, ...Object.values(events)]) await edit(record)
    // Changes are sent in order, so once this one has arrived no other is on its way.
    await edit(events.harvest, () => type('Frames taken', '8'))

    await expectChanged(phone, ['frames'])
  })

  it('sends only the date when only the date is changed', async () => {
    const { phone, queen, observation, events } = await phoneWithHistory(unit)

    await edit(queen, () => pickDate('In the hive since', NEW_DAY))
    for (const record of [observation, ...Object.values(events)])
      await edit(record, () => pickDate('Date', NEW_DAY))

    await expectChanged(phone, ['startedOn', 'date', 'at', 'at', 'at', 'at', 'at', 'at'])
  })
})

it('keeps a queen’s colour when her year is corrected', async () => {
  const { phone, queen } = await phoneWithHistory('kg')

  await edit(queen, () => type('Year', '2022'))

  await expectChanged(phone, ['year'])
})
