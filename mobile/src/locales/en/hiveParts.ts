export const hiveParts = {
  needsApiary: {
    title: 'Add an apiary first',
    message: 'Hives and tasks belong to an apiary.',
    action: 'Add apiary',
  },
  chosen: {
    all: { one: '%{count} hive', other: 'All %{count} hives' },
    some: '%{count} of %{total} hives',
  },
  flag: 'Flag',
  flagNote: 'What for?',
  nameClash: 'Name used twice',
  inspected: 'Inspected %{when}',
  neverInspected: 'Not inspected yet',
  deathCause: 'Cause',
  unknownCause: 'Not known',
  newBeesOrigin: 'Origin of the new bees',
  chooseAll: 'Select all',
  chooseNone: 'Select none',
  noMatch: 'No hive has that name.',
  range: {
    fill: 'Select %{first} to %{last}',
    hint: 'For a range, tick its first and its last hive.',
  },
  foulbrood: {
    title: 'Move bees despite suspected foulbrood?',
    message: 'Foulbrood is suspected in %{names}. Moving bees, combs or equipment can spread it.',
    save: 'Save anyway',
  },
}
