export const importing = {
  title: 'Import',
  intro: 'Bring your history with you. You see what will be added before anything is saved.',
  sheet: {
    title: 'A spreadsheet',
    detail:
      'An .xlsx workbook or a CSV file of inspections, treatments, mite counts, queens or any other records, with column names such as Hive and Date',
  },
  otherApp: {
    title: 'Another app’s export',
    detail: 'The zip file from hive-pal or Openbeehive, with its photos',
  },
  archive: {
    title: 'A Broodbook archive',
    detail: 'The zip file of an export. It brings back what is missing and leaves the rest alone',
  },
  choose: 'Choose a file',
  another: 'Import another file',
  waiting: 'The file leaves a question open. Answer it to see what will be added.',
  strays: 'Imported hives',
  willAdd: 'Will be added',
  nothingNew: 'Nothing to add',
  newHives: 'New hives',
  newApiaries: 'New apiaries',
  alreadyThere: { title: 'Already in your journal', detail: 'These stay as they are' },
  first: 'The first records',
  check: {
    title: 'Please check',
    confirm: 'These are right',
    open: {
      one: '%{count} answer to check',
      other: '%{count} answers to check',
    },
  },
  topic: {
    title: 'How the file is read',
    file: 'Rows, dates and units',
    columns: 'Columns',
    words: 'Words and scales',
  },
  knownHive: 'Or one of your hives',
  filled: {
    title: 'Imported before',
    detail: 'Only their empty fields are filled',
  },
  outcome: {
    leftOut: 'Rows left out',
    notTaken: 'Different in your journal',
    inNote: 'Kept in the note',
    passedOver: 'Passed over',
  },
  leftOutAdvice: 'Correct the file and import it again. Nothing is added twice.',
  addRecords: {
    one: 'Import %{count} record',
    other: 'Import %{count} records',
  },
  earlier: {
    title: 'Earlier imports',
    unnamed: 'Imported file',
    records: {
      one: '%{count} record',
      other: '%{count} records',
    },
  },
  undo: {
    action: 'Undo this import',
    title: 'Undo this import?',
    confirm: 'Undo import',
    removes: {
      one: '%{count} record is deleted, with any changes made to it since.',
      other: '%{count} records are deleted, with any changes made to them since.',
    },
    places: 'Among them: %{names}.',
    empties: {
      one: 'What it filled in is taken out of %{count} record.',
      other: 'What it filled in is taken out of %{count} records.',
    },
    keeps: 'These stay, since they hold other records: %{names}.',
    busy: 'Undoing the import…',
    done: 'The import is undone.',
  },
  add: 'Import',
  restore: 'Restore',
  adding: 'Adding to your journal…',
  nothingAdded: 'Nothing was added.',
  neverSynced:
    'This phone has not finished its first sync. If these records are in your account already, wait for it, or you will have them twice.',
  keeperDetails: 'Your details for the register',
  photos: 'Photos',
  namesakes: {
    ask: 'Your journal already has %{names}. Are those in the archive the same?',
    same: 'Yes, join them',
    apart: 'No, keep both',
    means: {
      same: 'Hives of the same name become one, with the records of both. This cannot be undone.',
      apart: 'Those from the archive get a number after their name.',
    },
  },
  damagedPhotos: {
    one: '%{count} photo in the file is damaged or too large, and was left out.',
    other: '%{count} photos in the file are damaged or too large, and were left out.',
  },
  type: {
    apiary: 'Apiaries',
    hive: 'Hives',
    queen: 'Queens',
    queenObservation: 'Queen observations',
    inspection: 'Inspections',
    event: 'Events',
    varroaCount: 'Mite counts',
    miteWash: 'Mite washes',
    weighing: 'Weighings',
    queenPlan: 'Queen plans',
    task: 'Tasks',
    chatMessage: 'Chat messages',
    boxChange: 'Box changes',
    honeyLot: 'Honey lots',
    honeyTake: 'Honey taken',
    apiaryNote: 'Apiary notes',
  },
  done: {
    title: { one: '%{count} record imported', other: '%{count} records imported' },
    message: 'Everything is on this phone now, and syncs when there is a signal.',
    action: 'Go to apiaries',
  },
  unreadable: {
    foreign:
      'This is neither a workbook nor an export from Broodbook, hive-pal or Openbeehive. In your spreadsheet, choose Save As and then “.xlsx” or “CSV UTF-8”.',
    damaged:
      'This archive is damaged or incomplete. Copy it to this phone again, or use another export.',
    newer: 'A newer Broodbook made this archive. Update the app, then import it again.',
    tooLarge:
      'This archive unpacks to more than the app can take: over %{megabytes} MB of records, or oversized photos.',
  },
}
