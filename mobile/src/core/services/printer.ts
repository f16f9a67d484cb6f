export interface Printable {
  html: string
  /** The paper's size in points. */
  width: number
  height: number
  /** In points, and the same as the `@page` margin: Android reads that one, and iOS this. */
  margin?: number
}

export interface Printer {
  /** Whether the print dialog starts out double-sided. */
  printsBothSides?: boolean
  /** Opens the system's print dialog. Closing it without printing is no failure. */
  print(pages: Printable): Promise<void>
  /** Makes a PDF and opens the share sheet. */
  sharePdf(pages: Printable, fileName: string): Promise<void>
}
