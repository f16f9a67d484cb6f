import type { Box } from '@broodbook/domain/varroaAnalysis'

/** The addresses are those of temporary JPEG files. */
export interface PickedPhoto {
  /** The whole photo, already shrunk. */
  uri: string
  pieces: { uri: string; box: Box }[]
}

export interface PickOptions {
  /** Also cuts the camera's own pixels as `planPieces` says. */
  inPieces: boolean
}

/** No photos means that the keeper cancelled. */
export interface PhotoPicker {
  take(options: PickOptions): Promise<PickedPhoto[] | 'denied'>
  choose(limit: number, options: PickOptions): Promise<PickedPhoto[]>
  /** What the camera returned if Android ended the app while it was open. */
  recover(options: PickOptions): Promise<PickedPhoto[]>
}

/** Makes of a photo from a file what the picker makes of its own. Rejects what is no picture. */
export type ShrinkPhoto = (photo: Uint8Array, key: string) => Promise<Uint8Array>

/** One account's photos on this phone, by key. */
export interface PhotoFolder {
  keep(key: string, temporaryUri: string): Promise<void>
  /** Null when the photo is not on this phone. */
  uriOf(key: string): Promise<string | null>
  /** Adds the photo to an upload, as a `file` part. */
  attach(key: string, form: FormData): Promise<void>
  read(key: string): Promise<Uint8Array>
  write(key: string, jpeg: Uint8Array): Promise<void>
  keys(): Promise<string[]>
  remove(key: string): Promise<void>
}
