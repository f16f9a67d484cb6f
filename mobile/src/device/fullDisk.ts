import { Paths } from 'expo-file-system'

const NEARLY_FULL_BYTES = 100e6

/** Throws a failed write's error again. iOS words a full disk in the phone's language, with no code. */
export function failWrite(cause: unknown): never {
  throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new Error('No space left', { cause }) : cause
}

/** The same, around a write that does not return a promise. */
export function writing(write: () => void): void {
  try {
    write()
  } catch (error) {
    failWrite(error)
  }
}
