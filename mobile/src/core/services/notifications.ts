export interface PlannedNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string
  at: Date
  title: string
  body: string
  /** The screen that a tap opens. */
  path: string
}

export type Permission = 'granted' | 'denied' | 'unasked'

export interface Notifications {
  /** Comes before asking and scheduling. Android shows the name in the app's settings. */
  setUpChannel(name: string): Promise<void>
  permission(): Promise<Permission>
  askPermission(): Promise<void>
  /** Opens the phone's settings, where a denied permission can be given. */
  openSettings(): Promise<void>
  /** Only on a phone that shows notifications late until it is told to allow exact alarms. */
  openAlarmSettings?(): Promise<void>
  scheduledIds(): Promise<string[]>
  schedule(notification: PlannedNotification): Promise<void>
  cancel(id: string): Promise<void>
  /** Removes those that are waiting, and those already shown. */
  clear(): Promise<void>
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (path: string) => void): () => void
}
