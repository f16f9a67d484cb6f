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
  recordTreatment: 'Record a treatment',
  reason: {
    queenless: 'The colony has no queen',
    chargedCells: 'Charged queen cells on %{date}',
    mayHaveSwarmed: 'May have swarmed: on %{date} its scale suddenly lost %{weight}',
    overdueTask: 'A task is overdue',
    inspectionDue: 'No inspection for %{count} days',
    foulbrood:
      'Suspected foulbrood on %{date}. Tell your bee inspector, and move no bees, combs or equipment in or out.',
    planOverdue:
      'No eggs recorded in the %{days} days since %{date}. A test frame shows whether there is a queen.',
    readTestFrame: 'Read the test frame: queen cells on it mean that there is no queen',
    noQueenYet: 'No new queen is recorded yet',
    cells: {
      open: 'Open queen cells on %{date}: a swarm leaves about when the first is sealed',
      sealed: 'Sealed queen cells on %{date}: the swarm may have left, so do not destroy them all',
    },
    lowStores: {
      one: '%{count} frame of stores on %{date}',
      other: '%{count} frames of stores on %{date}',
    },
    tooManyMites: {
      varroaCount: '%{value} mites a day on %{date}, over the month’s limit of %{limit}',
      miteWash: '%{value} mites in a wash on %{date}, over the month’s limit of %{limit}',
    },
    unknownFeed: 'the feed since is not recorded as syrup, fondant or honey',
    noEggs: 'No eggs on %{first} or on %{date}',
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
    when: 'When',
    ofFirstColony: 'of its first colony',
    undoMove: 'It came from there. Undo its last move on the Timeline.',
    undoMerge: 'Undo its merge on the Timeline first.',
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
  correction: 'A correction',
  moved: {
    question: 'Why another apiary?',
    change: 'It moved',
  },
  renamed: {
    question: 'Why another name?',
    change: 'It was renamed',
  },
  revive: {
    question: 'A mistake, or new bees?',
    mistake: 'A mistake',
    newBees: 'New bees',
  },
  remedy: {
    clear: 'Clear the suspicion',
    flag: 'Change flag',
    inspect: 'Inspect now',
    plan: 'Plan a new queen',
    split: 'Make a split',
    feed: 'Record a feed',
    testFrame: 'Plan a test frame',
    task: 'Open the task',
  },
  giveTestFrame: 'Give a test frame',
  clear: {
    title: 'Clear the suspicion of foulbrood?',
    message:
      'Do this once your bee inspector or a test has given the all-clear. The inspection keeps what you saw.',
  },
}
