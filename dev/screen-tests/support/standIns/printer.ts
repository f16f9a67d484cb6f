import type { Printable, Printer } from '@/core/services'

export interface TestPrinter extends Printer {
  printed: (Printable & { fileName?: string })[]
}

export function testPrinter(): TestPrinter {
  const printed: TestPrinter['printed'] = []
  return {
    printed,
    print: async (pages) => void printed.push(pages),
    sharePdf: async (pages, fileName) => void printed.push({ ...pages, fileName }),
  }
}
