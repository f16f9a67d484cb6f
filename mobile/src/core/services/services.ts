import type { AxiosAdapter } from 'axios'
import { createContext, use, type ComponentType } from 'react'
import type { Crop } from './crop'
import type { Diagnostics } from './diagnostics'
import type { DatePickerProps, Question } from './dialogs'
import type { Files } from './files'
import type { Locate } from './location'
import type { Notifications } from './notifications'
import type { PhotoFolder, PhotoPicker, ShrinkPhoto } from './photos'
import type { Printer } from './printer'
import type { Scanner } from './scanner'
import type { Databases, KeyValueStore } from './storage'

/** All that the app needs from the phone. An entry point builds these and hands them in. */
export interface Services extends Diagnostics {
  server: { url: string; adapter: AxiosAdapter }
  /** Returns a function that stops listening. */
  onReconnect(listener: () => void): () => void
  /** Has the system run `work` now and then, while the app is shut or out of sight. */
  onWake(work: () => Promise<void>): void
  databases: Databases
  secrets: KeyValueStore
  storage: KeyValueStore
  newId(): string
  /** The phone's languages, best first. */
  languageTags: string[]
  /** The country of the phone's settings, as in `US`. */
  region: string | null
  /** The phone shows 14:00 as 2:00 PM. */
  hour12: boolean
  hideSplash(): void
  /** Makes the system's own alerts, pickers and keyboard follow the app's theme. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void
  confirm(question: Question): Promise<boolean>
  DatePicker: ComponentType<DatePickerProps>
  /** A light tap that can be felt through a glove. */
  haptic(): void
  locate: Locate
  photoPicker: PhotoPicker
  photoFolder(accountId: string): PhotoFolder
  shrinkPhoto: ShrinkPhoto
  crop: Crop
  notifications: Notifications
  scanner: Scanner
  printer: Printer
  files: Files
  /** Removes exports, picked files, PDFs and cut-outs of photos: all, or those written earlier. */
  removeTemporaryFiles(before?: Date): Promise<void>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('The entry point handed in no services')
  return services
}
