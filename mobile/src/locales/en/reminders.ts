export const reminders = {
  channel: 'Task reminders',
  due: {
    today: 'Due today at %{time}',
    tomorrow: 'Due tomorrow at %{time}',
    later: 'Due on %{day} at %{time}',
  },
  many: '%{count} tasks to do',
  others: { one: 'and %{count} more', other: 'and %{count} more' },
  lastToFit: 'Open Broodbook to get your later reminders.',
  failed: 'Your reminders could not be set. Close Broodbook and open it again.',
  switch: { title: 'Notifications', detail: 'Task reminders on this phone' },
  denied: {
    title: 'Blocked by this phone',
    detail: 'Allow notifications from Broodbook in the phone’s settings.',
  },
  exact: {
    title: 'Get reminders on time',
    detail: 'Android can show them late until you allow “Alarms & reminders” for Broodbook.',
  },
}
