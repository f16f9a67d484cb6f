export const importing = {
  title: 'Import',
  intro: 'Bring your history with you. You see what will be added before anything is saved.',
  sheet: {
    title: 'A spreadsheet',
    detail:
      'Hives, inspections, treatments, feedings or harvests, saved as “CSV UTF-8”, with column names such as Hive and Date',
  },
  archive: {
    title: 'A Broodbook archive',
    detail: 'The zip file of an export. It brings back what is missing and leaves the rest alone',
  },
  choose: 'Choose a file',
  another: 'Import another file',
  waiting: 'The file leaves a question open. Answer it to see what will be added.',
  columns: {
    title: 'Columns and units',
    kind: 'The file holds',
    unit: 'Unit in the file',
    litres: 'litres',
    absent: 'Not in the file',
    unnamed: 'Column %{number}',
    unread: {
      one: 'This column is not imported: %{names}',
      other: 'These columns are not imported: %{names}',
    },
  },
  apiary: { label: 'Apiary of rows that name none', byName: 'Find each hive by its name' },
  strays: 'Imported hives',
  willAdd: 'Will be added',
  nothingNew: 'Nothing to add',
  newHives: 'New hives',
  newApiaries: 'New apiaries',
  alreadyThere: { title: 'Already in your journal', detail: 'These stay as they are' },
  leftOut: {
    title: 'Rows left out',
    detail: 'Correct the file and import it again. Nothing is added twice.',
  },
  sample: 'How line %{line} was read',
  add: 'Import',
  addRows: { one: 'Import %{count} row', other: 'Import %{count} rows' },
  addGoodRows: { one: 'Import %{count} good row', other: 'Import %{count} good rows' },
  restore: 'Restore',
  adding: 'Adding to your journal…',
  nothingAdded: 'Nothing was added.',
  neverSynced:
    'This phone has not finished its first sync. If these records are in your account already, wait for it, or you will have them twice.',
  photos: 'Photos',
  type: {
    apiary: 'Apiaries',
    hive: 'Hives',
    queen: 'Queens',
    queenObservation: 'Queen observations',
    inspection: 'Inspections',
    event: 'Events',
    varroaCount: 'Mite counts',
    miteWash: 'Mite washes',
    task: 'Tasks',
    chatMessage: 'Chat messages',
    boxChange: 'Box changes',
  },
  done: {
    title: { one: '%{count} record added', other: '%{count} records added' },
    message: 'Everything is on this phone now, and syncs when there is a signal.',
    action: 'Go to apiaries',
  },
  unreadable: {
    foreign:
      'This is neither a CSV file nor a Broodbook archive. In your spreadsheet, choose Save As and then “CSV UTF-8”.',
    damaged:
      'This archive is damaged or incomplete. Copy it to this phone again, or use another export.',
    newer: 'A newer Broodbook made this archive. Update the app, then import it again.',
    tooLarge:
      'This archive unpacks to more than the app can take: over %{megabytes} MB of records, or oversized photos.',
  },
}
