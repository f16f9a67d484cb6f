export const hiveParts = {
  needsApiary: {
    title: 'Add an apiary first',
    message: 'Hives and tasks belong to an apiary.',
    action: 'Add apiary',
  },
  chooseAll: 'Select all',
  chooseNone: 'Select none',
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
}
