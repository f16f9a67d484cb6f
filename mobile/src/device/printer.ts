import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Printable, Printer } from '@/core/services'
import { failWrite } from './fullDisk'

function optionsFor({ margin = 0, ...pages }: Printable): FilePrintOptions {
  // Android would otherwise enlarge the text on paper by the phone's font size.
  const textZoom = 100
  return {
    ...pages,
    textZoom,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }
}

/** iOS rejects when its print dialog is closed. */
function isCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'
}

export const printer: Printer = {
  // expo-print chooses this on iOS, and has no option for it.
  printsBothSides: Platform.OS === 'ios',
  async print(pages) {
    try {
      await printAsync(optionsFor(pages))
    } catch (error) {
      if (!isCancelled(error)) throw error
    }
  },
  async sharePdf(pages, fileName) {
    const { uri } = await printToFileAsync(optionsFor(pages)).catch(failWrite)
    const named = new File(Paths.cache, fileName)
    await new File(uri).move(named, { overwrite: true })
    await shareAsync(named.uri, { mimeType: 'application/pdf' })
  },
}
