export const hives = {
  several: {
    title: 'Add several at once',
    count: 'Number of hives',
    names: 'Adds %{first} to %{last}.',
    taken: 'Already used in this apiary: %{names}',
  },
  add: 'Add hive',
  new: 'New hive',
  edit: 'Edit hive',
  setFlag: 'Set flag',
  search: 'Search',
  searchByName: 'Search by name',
  all: 'All %{count}',
  needAttention: 'Need attention %{count}',
  needsAttention: 'Needs attention',
  queenNotRecorded: 'Queen not recorded',
  sort: { name: 'By name', lastInspection: 'By last inspection' },
  tab: {
    timeline: 'Timeline',
    queen: 'Queen & Colony',
    monitoring: 'Monitoring',
    tasks: 'Tasks',
  },
  reason: {
    queenless: 'The colony has no queen',
    chargedCells: 'Charged queen cells on %{date}',
    mayHaveSwarmed: 'May have swarmed: on %{date} its scale suddenly lost %{weight}',
    overdueTask: 'A task is overdue',
    inspectionDue: 'No inspection for %{count} days',
  },
  empty: {
    title: 'No hives yet',
    message: 'Add a hive, and it shows here with whatever needs your attention.',
  },
  noMatch: {
    title: 'No hive matches',
    message: 'Nothing fits this search or these filters.',
    action: 'Show all hives',
  },
  filter: {
    title: 'Filters',
    allApiaries: 'All apiaries',
    flag: 'Flag',
    notInspected: 'Not inspected in more than (days)',
    overdueTask: 'Has overdue task',
    clear: 'Clear filters',
    active: { one: '%{count} filter', other: '%{count} filters' },
    show: { one: 'Show %{count} hive', other: 'Show %{count} hives' },
  },
  form: {
    name: 'Name',
    type: 'Hive type',
    origin: 'Colony origin',
    established: 'Established',
    status: 'Status',
    needsQueen:
      'Its last queen has ended. Choose Queenless, then add a queen under Queen & Colony.',
  },
  delete: {
    action: 'Delete hive',
    title: 'Delete %{name}?',
    message:
      'Its inspections, events, queens, mite counts, tasks and photos go with it. This cannot be undone.',
  },
  keep: {
    title: 'Keep its medicine records?',
    dead: 'Mark as dead',
    sold: 'Mark as sold',
    delete: 'Delete anyway',
    message: {
      one: 'This hive has a treatment from the last five years, which the law may ask you to keep. A dead or sold hive keeps its history and leaves your counts.',
      other:
        'This hive has %{count} treatments from the last five years, which the law may ask you to keep. A dead or sold hive keeps its history and leaves your counts.',
    },
  },
}
