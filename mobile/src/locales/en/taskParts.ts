export const taskParts = {
  title: 'Title',
  titlePrompt: 'What needs doing?',
  due: 'Due',
  reminder: {
    label: 'Reminder',
    none: 'No reminder',
    atTime: 'At the due time',
    hourBefore: '1 hour before',
    dayBefore: '1 day before',
    past: 'The time for this reminder has passed.',
    denied:
      'Reminders are off, because this phone does not allow notifications from Broodbook. Your tasks are still saved.',
    openSettings: 'Open phone settings',
    off: 'Reminders are switched off on this phone.',
    switchOn: 'Switch on',
  },
  repeat: { label: 'Repeat', none: 'Does not repeat', weekly: 'Weekly', monthly: 'Monthly' },
  when: {
    daysOverdue: { one: '%{count} day overdue', other: '%{count} days overdue' },
    since: 'overdue since %{time}',
    today: 'today, %{time}',
    tomorrow: 'tomorrow, %{time}',
  },
  target: {
    wholeApiary: 'Whole apiary',
    noMatch: 'No hive or apiary has that name.',
  },
  tick: 'Done: %{title}',
  done: 'Done · %{when}',
  noPass: 'No pass recorded · %{when}',
  undoPass: {
    title: 'Delete this pass?',
    message:
      'It leaves its hives’ timelines and the medicine register, and its task is open again.',
  },
  completed: '“%{title}” is done',
  inDays: { one: 'Tomorrow', other: 'In %{count} days' },
  common: {
    cells: 'Check for queen cells',
    eggs: 'Look for eggs',
    feed: 'Feed',
    super: 'Add a super',
    mites: 'Count mites',
    honey: 'Take honey',
  },
}
