/** Each call gives the addresses of temporary JPEG files, already shrunk. None means cancelled. */
export interface PhotoPicker {
  take(): Promise<string[] | 'denied'>
  choose(limit: number): Promise<string[]>
  /** What the camera returned if Android ended the app while it was open. */
  recover(): Promise<string[]>
}

/** One account's photos on this phone, by key. */
export interface PhotoFolder {
  keep(key: string, temporaryUri: string): Promise<void>
  /** Null when the photo is not on this phone. */
  uriOf(key: string): Promise<string | null>
  /** Adds the photo to an upload, as its `file` part. */
  attach(key: string, form: FormData): Promise<void>
  read(key: string): Promise<Uint8Array>
  write(key: string, jpeg: Uint8Array): Promise<void>
  keys(): Promise<string[]>
  remove(key: string): Promise<void>
}
