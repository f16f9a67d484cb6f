/** What the app was doing when an error came up. */
export type Activity =
  | 'start'
  | 'render'
  | 'query'
  | 'action'
  | 'draft'
  | 'sync'
  | 'photos'
  | 'reminders'
  | 'background'
  | 'uncaught'

/** Keeps an error's cause on this phone. It never throws, and shows the keeper nothing. */
export type ReportError = (during: Activity, error: unknown) => void

export interface Diagnostics {
  reportError: ReportError
  /** The errors as text for the keeper to share, once all that were reported have been stored. */
  readDiagnostics(): Promise<string>
}
