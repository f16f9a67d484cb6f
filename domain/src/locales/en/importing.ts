export const importing = {
  refusal: {
    tooLarge:
      'This file is too large. Split it into files of at most %{megabytes} MB and %{count} rows.',
    noRows:
      'This file has no rows to import. It needs a row of column names with records below it.',
    noHeader:
      'The columns have no names. Add a row above line %{line} with names such as Hive and Date.',
    badQuotes:
      'Line %{line} has a quotation mark that is not closed properly. Correct it and save the file again.',
    workbookTooLarge:
      'This workbook is too large. It may unpack to at most %{unpacked} MB, with %{count} rows in a sheet. Save the sheets that you need as files of their own.',
    damagedWorkbook:
      'This workbook is damaged. Open it in your spreadsheet and save it again as .xlsx or CSV.',
    notText:
      'This file is neither text nor an .xlsx workbook. In your spreadsheet, choose Save As and then “.xlsx” or “CSV UTF-8”, with no password.',
    datesAcross:
      'The dates run across the top of this table. Give each record a row of its own, with its date in a column named Date.',
    sideBySide: 'Line %{line} starts several tables side by side. Put them one below the other.',
    scaleReadings:
      'These are the readings of a hive scale or sensor, and no journal records. To see a scale’s readings, link it under Settings, Devices.',
  },
  cause: {
    empty: '%{column} is empty.',
    notNumber: '%{column}: “%{text}” is not a number.',
    notWhole: '%{column}: “%{text}” is not a whole number.',
    notDate: '%{column}: “%{text}” is not a date with a day, month and year.',
    notTime: '%{column}: “%{text}” is not a time such as 14:30.',
    unknownWord: '%{column}: “%{text}” is not one of: %{choices}.',
    tooBig: '%{column}: “%{text}” is more than %{count}%{unit}.',
    tooSmall: '%{column}: “%{text}” is less than %{count}%{unit}.',
    tooLong: '%{column} has more than %{count} characters.',
    needsSyrup: '%{column}: litres need a syrup with its strength, such as 2:1, as the feed.',
    severalHives:
      '%{column}: several hives are named “%{text}”. Say which apiary, or rename one of them.',
    extraCells:
      'This row has more cells than there are columns. Put quotation marks around a value that holds the separator.',
    unread: '%{column}: “%{text}” cannot be read.',
    disagrees: '%{column}: “%{text}” does not agree with the rest of its row.',
    future: '%{column}: “%{text}” is in the future.',
    noHives:
      'This row is for every hive of an apiary that has none. Add its hives first, or name one hive.',
    listedTwice: '“%{text}” is listed twice.',
    becomesNote: 'With no “%{column}”, this row becomes a note.',
    differs: '%{column}: the file says “%{text}”. Your journal’s record keeps what it has.',
    attachment:
      '“%{text}” is not imported, since the journal holds no documents or recordings. Keep the zip for it.',
    noPhoto: 'The photo “%{text}” is not in the zip as a JPEG, PNG or WebP file.',
    appsOwn: 'Its settings, equipment lists, alerts and scores are not imported.',
    noRecord: '“%{text}” is taken for a title or a total.',
  },
  ask: {
    unit: 'Which unit is “%{column}” in?',
    dates: 'Which date is “%{text}” on line %{line}?',
    numbers: 'Which number is “%{text}” on line %{line}?',
    sheets: 'Which sheets do you want?',
    kind: 'What do the rows hold?',
    column: 'Column “%{column}”',
    noHive: 'Which hive are the rows of?',
    hive: 'Name of the hive',
    noDate: 'Which day are the rows from?',
    day: 'Day of all rows',
    apiary: 'Apiary of rows that name none',
    empty: 'What does an empty “%{column}” mean?',
    hives: 'Which hives are “%{text}”?',
    amounts: 'What is the amount in a row of several hives?',
    visits: 'What are rows with the same hive and time?',
    year: 'Which year is “%{text}” in?',
    newYear: 'The dates start again on line %{line}. In which year?',
    scale: 'Which way does “%{column}” run?',
    word: 'What is “%{text}” under “%{column}”?',
    gallon: 'Which gallons or quarts are these?',
    syrup: 'Which syrup is “%{text}”?',
    unnamedSyrup: 'Which syrup is it where a row names no feed?',
    days: 'For how many days were the boards in?',
    bees: 'How many bees were in a sample?',
    status: 'What is a hive with the status “%{text}”?',
    strength: 'What is “Strength” at %{text}?',
    queenOrigin: 'Origin of queens that have none in the file',
  },
  line: 'Line %{line}',
  strength: { counted: 'Seams of bees', rated: 'A rating: keep in the note' },
  use: {
    kept: 'Keep in the note',
    ignored: 'Leave out',
  },
  order: {
    dayFirst: '%{date} (day first)',
    monthFirst: '%{date} (month first)',
    yearFirst: '%{date} (year first)',
  },
  scale: {
    broodPattern: {
      worst: 'patchy',
      best: 'solid',
    },
    temperament: {
      worst: 'fierce',
      best: 'calm',
    },
  },
  gallon: {
    us: 'US',
    imperial: 'Imperial',
  },
  sameTime: {
    ask: {
      one: '%{count} row has the hive and time of a record that you imported before.',
      other: '%{count} rows have the hive and time of records that you imported before.',
    },
    fill: 'Same record: fill its empty fields',
    add: 'Add as a new record',
  },
  inColumn: 'As in column “%{column}”',
  oneHive: 'All of one hive',
  oneDay: 'All from one day',
  wholeApiary: 'Every hive of the apiary',
  severalHives: {
    one: '%{count} hive',
    other: '%{count} hives',
  },
  oneName: 'One hive of that name',
  byHiveName: 'Find each hive by its name',
  above: 'Same as above',
  nothing: 'Not known',
  forEach: 'For each hive',
  forAll: 'For all together',
  oneVisit: 'One inspection',
  severalVisits: 'An inspection each',
  yearAbove: 'That of the last full date above',
  nextYear: 'The next year',
  sameYear: 'The same year',
  otherUnit: 'Another: keep in the note',
  unknownSyrup: 'Not known: keep as a note',
  unnamed: 'Column %{number}',
  fromLine: '%{name}, from line %{line}',
  strays: 'Imported hives',
}
