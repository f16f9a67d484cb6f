export const mites = {
  title: 'Mites',
  empty:
    'No count in the last year. Count what falls on a board in a few days, or wash half a cup of bees.',
  guidance: 'The limits are guidance for temperate climates. You can switch them off in Settings.',
  add: {
    varroaCount: 'Count mites',
    miteWash: 'Add a wash',
  },
  type: {
    varroaCount: 'Boards',
    miteWash: 'Washes',
  },
  chart: {
    varroaCount: 'Mites a day',
    miteWash: 'Mites per 100 bees',
    treated: 'Drop from treatment',
    limit: 'Limit for the month',
  },
  wash: {
    mites: 'Mites found',
    bees: 'Bees',
    beesHint: 'half a cup is 300, and 50 g is 500',
    method: 'Method',
    when: 'When',
  },
  delete: {
    action: 'Delete wash',
    title: 'Delete this mite wash?',
    message: 'This cannot be undone.',
  },
  list: {
    title: 'Mite washes',
    hint: 'Leave a hive empty if you did not sample it.',
    save: {
      one: 'Save %{count} wash',
      other: 'Save %{count} washes',
    },
    saved: {
      one: '%{count} wash saved',
      other: '%{count} washes saved',
    },
  },
  course: {
    once: '%{product}, %{from}',
    between: '%{product}, %{from} to %{to}',
    nextPass: 'Pass %{pass} of %{passes}, due %{date}',
    recordPass: 'Record the pass',
    noRecount: 'No count shows its effect',
    recountFrom: 'Count again from %{date}',
    recountNow: 'Did it work? A new count will tell.',
    recount: 'Count again',
  },
  yard: {
    share: '%{count} of %{total}',
    counted: 'counted',
    treated: 'treated',
    tooHigh: 'to treat',
    notCounted: 'No count in %{count} days',
    treat: 'Treat',
    treatSome: {
      one: 'Treat %{count} hive',
      other: 'Treat %{count} hives',
    },
  },
}
