import { events, hives, inspections } from '@/core/journal'
import { workbookOf } from '../testing/workbook'
import {
  chooseFile,
  expectGone,
  expectShown,
  phoneWithHive,
  pick,
  screen,
  signedInPhone,
  tap,
  type,
} from './support'

it('shows the first records and what it cannot read, and writes nothing yet', async () => {
  const { phone } = await phoneWithHive()
  const file = 'Volk;Datum;Vorräte;Wetter\nH1;14.05.2025;viel;schön\nH1;31.04.2025;4;'

  await chooseFile(phone, Buffer.from(file, 'latin1'))

  await expectShown('Vorräte: viel\nWetter: schön')
  await expectShown('Frames of stores: “viel” is not a number.')
  await expectShown(/“31.04.2025” is not a date/)
  expect(await phone.read((db) => db.$count(inspections))).toBe(0)
})

it('reads a file by the date order, column and unit that the keeper chose', async () => {
  const { phone, hive } = await phoneWithHive()
  await chooseFile(phone, 'Box,Date,Honey\nH1,01/02/2025,22')

  await tap(/2 Jan 2025 \(month first\)$/)
  await tap(/As in column “Box”$/)
  await tap(/^Rows, dates and units/)
  await pick('Which unit is “Honey” in?', 'lb')
  await tap('Import 1 record')

  await expectShown('1 record imported')
  expect(await phone.read((db) => db.select().from(events))).toMatchObject([
    { hiveId: hive.id, at: new Date(2025, 0, 2, 12).toISOString(), honeyKg: 22 * 0.45359237 },
  ])
})

it('imports a card only once its hive is named and its doubts are confirmed', async () => {
  const phone = await signedInPhone()
  await chooseFile(phone, 'Date,Eggs\n2025-05-14,Y\n2025-05-21,X')

  await tap(/All of one hive$/)
  await type('Name of the hive', 'Borage')
  expect(screen.getByRole('button', { name: '1 answer to check' })).toBeDisabled()
  await tap('These are right')
  await tap('Import 2 records')

  await expectShown('2 records imported')
  expect(await phone.read((db) => db.select().from(hives))).toMatchObject([{ name: 'Borage' }])
})

it('imports the chosen sheet of a workbook, and undoes that', async () => {
  const { phone } = await phoneWithHive()
  const sheet = (hive: string) => [
    ['Hive', 'Date'],
    [hive, '2025-05-14'],
  ]
  await chooseFile(phone, workbookOf({ Old: sheet('H9'), New: sheet('H2') }))
  await tap('Which sheets do you want?: Old')
  await tap('Import 1 record')
  await tap('Import another file')

  await tap('Undo this import')

  await expectGone('Earlier imports')
  expect(phone.dialogs.asked).toMatchObject([
    { message: expect.stringMatching(/^2 records are deleted.*\nAmong them: H2\.$/) },
  ])
  expect(await phone.read((db) => db.select().from(hives))).toMatchObject([{ name: 'H1' }])
})

it('says why it cannot take a file', async () => {
  await chooseFile(await signedInPhone(), 'Hive,2025-05-03,2025-05-17\nH1,31,34')

  await expectShown(/The dates run across the top/)
})
