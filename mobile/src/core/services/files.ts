export interface PickedFile {
  name: string
  size: number
  read(offset: number, length: number): Promise<Uint8Array>
}

export interface OutgoingFile {
  append(bytes: Uint8Array): void
  /** Ends the file and opens the share sheet. */
  share(): Promise<void>
}

export interface Files {
  /** Null when the keeper cancels. */
  pick(): Promise<PickedFile | null>
  create(name: string, mimeType: string): OutgoingFile
}
