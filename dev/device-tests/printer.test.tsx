import { Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { printer } from '@/device/printer'
import { disk, NO_ROOM, written } from './support/disk'
import { standIn } from './support/nativeModule'

const PAGES = { html: '<p>H1</p>', width: 595, height: 842, margin: 36 }

const printing = standIn('ExpoPrint', () => ({
  print: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: written('Print/1.pdf').uri })),
}))
const sharing = standIn('ExpoSharing', () => ({ shareAsync: jest.fn() }))

const coded = (code: string) => Object.assign(new Error(code), { code })

it('prints with its margins, whatever the phone’s font size', async () => {
  await printer.print(PAGES)

  const margins = { top: 36, right: 36, bottom: 36, left: 36 }
  expect(printing.print.mock.lastCall).toMatchObject([
    { html: '<p>H1</p>', margins, textZoom: 100 },
  ])
})

it('says that only iOS starts out double-sided', () => {
  expect(printer.printsBothSides).toBe(Platform.OS === 'ios')
})

it('takes a closed dialog for no failure', async () => {
  printing.print.mockRejectedValue(coded('ERR_PRINT_INCOMPLETE'))

  await expect(printer.print(PAGES)).resolves.toBeUndefined()
})

it('fails when the job fails', async () => {
  printing.print.mockRejectedValue(coded('ERR_PRINTING_JOB_FAILED'))

  await expect(printer.print(PAGES)).rejects.toThrow('JOB_FAILED')
})

it('shares a PDF under its name, also a second time', async () => {
  await printer.sharePdf(PAGES, 'register.pdf')
  await printer.sharePdf(PAGES, 'register.pdf')

  const shared = [`${Paths.cache.uri}register.pdf`, { mimeType: 'application/pdf' }]
  expect(sharing.shareAsync.mock.calls).toEqual([shared, shared])
})

it('names a full phone when the PDF cannot be saved', async () => {
  disk.availableDiskSpace = 0
  printing.printToFileAsync.mockRejectedValue(NO_ROOM)

  await expect(printer.sharePdf(PAGES, 'register.pdf')).rejects.toThrow('No space left')
})
