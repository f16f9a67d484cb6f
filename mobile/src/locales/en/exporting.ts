export const exporting = {
  title: 'Export everything',
  intro:
    'Your whole journal goes into one zip file, to keep wherever you like. It needs no signal.',
  sheets: { title: 'Spreadsheets', detail: 'A CSV file for each kind of record' },
  backup: {
    title: 'A copy to restore from',
    detail: 'Import the zip to bring back what was deleted, or to fill a new account',
  },
  withPhotos: { title: 'Include photos', detail: 'Makes the file much larger' },
  export: 'Export and share',
  packing: 'Packing your journal…',
  records: { one: '%{count} record', other: '%{count} records' },
  photos: { one: '%{count} photo', other: '%{count} photos' },
  done: 'The archive holds %{records} and %{photos}.',
  missing:
    'These records have photos that are not on this phone. Open them with a signal, then export again.',
  leftOut: { one: '%{count} photo left out', other: '%{count} photos left out' },
}
