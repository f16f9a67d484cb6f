import { randomUUID } from 'node:crypto'
import {
  chooseFile,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  pick,
  signedInPhone,
  tap,
  waitFor,
} from './support'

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

  it('fetches other phones’ photos, also those beyond the newest hundred', async () => {
    const { phone, hive } = await phoneWithHive()
    const oldest = randomUUID()
    const photoKeys = [...Array.from({ length: 100 }, () => randomUUID()), oldest]
    await phone.add('inspection', { hiveId: hive.id, photoKeys })
    const folder = phone.services.photoFolder(phone.user.id)
    for (const key of photoKeys) {
      await (key === oldest ? phone.server.photos : folder).write(key, Uint8Array.of(0xff, 0xd8))
    }
    await launch(phone, '/export')

    await tap('Export and share')

    await expectShown('The archive holds 3 records and 101 photos.')
  })

  it('asks before it restores beside an apiary of the same name', async () => {
    const [before, now] = [await phoneWithHive(), await phoneWithHive()]
    await before.phone.add('inspection', { hiveId: before.hive.id })
    await launch(before.phone, '/export')
    await tap('Export and share')
    await waitFor(() => expect(before.phone.files.shared).toHaveLength(1))

    await chooseFile(now.phone, before.phone.files.shared[0]?.bytes ?? '')
    await expectShown('1 answer to check')
    await tap(/No, keep both$/)
    await tap('Restore')
    await tap('Go to apiaries')

    await expectShown('North Field (2)')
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
    await expectGone('Thymol')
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

    await tap(/^Thymol/)

    await expectShown('Quantity used')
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
