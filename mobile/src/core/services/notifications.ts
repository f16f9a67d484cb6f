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
  permission(): Promise<Permission>
  /** Android shows the channel's name in the app's notification settings. */
  askPermission(channelName: string): Promise<Permission>
  scheduledIds(): Promise<string[]>
  schedule(notification: PlannedNotification): Promise<void>
  cancel(id: string): Promise<void>
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (path: string) => void): () => void
}
