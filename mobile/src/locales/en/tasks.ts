export const tasks = {
  add: 'Add task',
  new: 'New task',
  markDone: 'Mark done',
  reopen: 'Reopen',
  afterThisWeek: 'After this week',
  showMore: 'Show more',
  noneDue: 'No tasks due',
  group: { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming', done: 'Done' },
  empty: {
    title: 'No tasks yet',
    message: 'Note what needs doing and when, and Broodbook can remind you.',
  },
  target: 'Hive or apiary',
  delete: {
    action: 'Delete task',
    title: 'Delete this task?',
    message: 'Its note and its reminder go with it.',
    series: 'Its note and its reminder go with it, and it will not repeat again.',
  },
  hiddenWhileGone: 'This colony is gone, so its open tasks are hidden.',
  allApiaries: 'All apiaries',
}
