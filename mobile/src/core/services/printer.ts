export interface Printable {
  html: string
  /** The paper's size in points. */
  width: number
  height: number
}

export interface Printer {
  /** Opens the system's print dialog. */
  print(pages: Printable): Promise<void>
  /** Makes a PDF and opens the share sheet. */
  sharePdf(pages: Printable, fileName: string): Promise<void>
}
