import { randomUUID } from 'node:crypto'
import { events, inspections } from '@/core/journal'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  pick,
  signedInPhone,
  tap,
  waitFor,
  type SignedInPhone,
} from './support'

async function chooseFile(phone: SignedInPhone, content: string | Buffer) {
  phone.files.next = { name: 'bees.csv', bytes: Buffer.from(content) }
  await launch(phone, '/import')
  await tap('Choose a file')
}

describe('importing a spreadsheet', () => {
  it('shows each bad row and writes nothing until told to', async () => {
    const { phone } = await phoneWithHive()
    await chooseFile(phone, 'Hive,Date,Brood pattern\nH1,2025-05-14,4\nH1,2025-05-21,7')

    await expectShown('Line 3')
    await expectShown('Brood pattern: “7” is more than 5.')
    expect(await phone.read((db) => db.$count(inspections))).toBe(0)

    await tap('Import 1 good row')
    await expectShown('1 record added')
    await tap('Import another file')
    await tap('Choose a file')
    await expectShown('Nothing to add')
  })

  it('reads a file by the date order, column and unit that the keeper chose', async () => {
    const { phone, hive } = await phoneWithHive()
    await chooseFile(phone, 'Box,Date,Honey\nH1,01/02/2025,22')

    await tap(/2 Jan 2025$/)
    await pick('Hive', 'Box')
    await tap('Unit in the file: lb')
    await tap('Import 1 row')

    await expectShown('1 record added')
    expect(await phone.read((db) => db.select().from(events))).toMatchObject([
      { hiveId: hive.id, at: new Date(2025, 0, 2, 12).toISOString(), honeyKg: 22 * 0.45359237 },
    ])
  })

  it('says how to save a file that is not UTF-8', async () => {
    await chooseFile(await signedInPhone(), Buffer.from('Volk;Datum\nÄnne;14.05.2025', 'latin1'))

    await expectShown(/not UTF-8 text.*Save As/)
  })
})

describe('the archive', () => {
  it('names the records whose photos are not on the phone', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('inspection', { hiveId: hive.id, photoKeys: [randomUUID()] })
    phone.disconnect()
    await launch(phone, '/export')

    await tap('Export and share')

    await expectShown('The archive holds 3 records and 0 photos.')
    await expectShown('H1 · Inspection')
  })

  it('fills an empty account', async () => {
    const { phone } = await phoneWithHive()
    await launch(phone, '/export')
    await tap('Export and share')
    await waitFor(() => expect(phone.files.shared).toHaveLength(1))

    await chooseFile(await signedInPhone(), phone.files.shared[0]?.bytes ?? '')
    await tap('Restore')
    await tap('Go to apiaries')

    await expectShown('North Field')
  })
})

describe('the medicine register', () => {
  async function openRegister() {
    const { phone, hive } = await phoneWithHive()
    const orchard = await phone.add('apiary', { name: 'Old Orchard' })
    const sold = await phone.add('hive', { name: 'H2', apiaryId: orchard.id, status: 'sold' })
    const treatment = { kind: 'treatment', at: '2025-08-01T12:00:00.000Z' } as const
    await phone.add('event', { ...treatment, hiveId: hive.id, product: 'Thymol' })
    await phone.add('event', { ...treatment, hiveId: sold.id, product: 'Oxalic acid' })
    await launch(phone, '/register')
    return phone
  }

  it('shares the chosen apiary as a PDF', async () => {
    const phone = await openRegister()

    await pick('Apiary', 'Old Orchard')
    await expectGone('H1 · Thymol')
    await tap('Share PDF')

    expect(phone.printer.printed).toMatchObject([{ fileName: 'Medicine-register-2025.pdf' }])
    expect(phone.printer.printed[0]?.html.match(/Thymol|Oxalic acid/g)).toEqual(['Oxalic acid'])
  })

  it('shares all apiaries as a CSV file', async () => {
    const phone = await openRegister()

    await tap('CSV')

    expect(String(phone.files.shared[0]?.bytes)).toMatch(/North Field,H1,.*\r\nOld Orchard,H2,/)
  })

  it('opens an incomplete entry at its legal fields', async () => {
    await openRegister()

    await tap(/H1 · Thymol/)

    await expectShown('Batch number')
  })
})

it('the season summary holds a season’s honey against the one before', async () => {
  const { phone, hive } = await phoneWithHive()
  const harvest = { kind: 'harvest', hiveId: hive.id } as const
  await phone.add('event', { ...harvest, at: '2024-07-15T12:00:00.000Z', honeyKg: 20 })
  await phone.add('event', { ...harvest, at: '2025-07-15T12:00:00.000Z', honeyKg: 25 })
  await launch(phone, '/season')

  await tap('2025')

  await expectShown('25% more than the 20 kg of 2024')
  await tap('By queen')
  await expectShown('Queen not recorded')
})
