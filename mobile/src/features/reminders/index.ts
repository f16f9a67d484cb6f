export { ClearReminders } from './ClearReminders'
export { Reminders } from './Reminders'
export { ReminderSettings } from './ReminderSettings'
export { renewReminders } from './renewReminders'
