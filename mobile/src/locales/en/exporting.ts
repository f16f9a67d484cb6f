export const exporting = {
  title: 'Export everything',
  intro:
    'Your whole journal goes into one zip file, to keep wherever you like. It needs no signal.',
  sheets: {
    title: 'Spreadsheets',
    detail: 'A CSV file for each kind of record, and for your scales’ readings',
  },
  backup: {
    title: 'A copy to restore from',
    detail: 'Import the zip to bring back what was deleted, or to fill a new account',
  },
  withPhotos: {
    title: 'Include photos',
    detail: 'Makes the file much larger. Those of other phones need a signal',
  },
  export: 'Export and share',
  fetching: 'Fetching photos…',
  skip: 'Skip',
  packing: 'Packing your journal…',
  records: { one: '%{count} record', other: '%{count} records' },
  photos: { one: '%{count} photo', other: '%{count} photos' },
  done: 'The archive holds %{records} and %{photos}.',
  missing:
    'These records have photos that could not be fetched. Sync the phone that took them, then export again with a signal.',
  leftOut: { one: '%{count} photo left out', other: '%{count} photos left out' },
}
