import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { Printer } from '@/core/services'

export const printer: Printer = {
  print: (pages) => printAsync(pages),
  async sharePdf(pages, fileName) {
    const { uri } = await printToFileAsync(pages)
    const named = new File(Paths.cache, fileName)
    await new File(uri).move(named, { overwrite: true })
    await shareAsync(named.uri, { mimeType: 'application/pdf' })
  },
}
