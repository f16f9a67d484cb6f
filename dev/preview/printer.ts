import type { Printable, Printer } from '@/core/services'

async function openInTab({ html }: Printable): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })))
}

/** Opens the pages in a new tab, from which the browser can print them. */
export const printer: Printer = { print: openInTab, sharePdf: openInTab }
