export const labels = {
  title: 'Hive labels',
  about:
    'Scan a label to open its hive. It keeps working when the hive is renamed or moved. Twelve fit on a page; laminate them against the weather.',
  paper: 'Paper',
  blankBacks: 'Every second page is blank, so that no label is printed on the back of another.',
  print: { one: 'Print %{count} label', other: 'Print %{count} labels' },
  scan: 'Scan a label',
  aim: 'Point the camera at a hive’s label.',
  foreign: 'This is not a Broodbook label.',
  unknown: 'This label’s hive is not in your journal. It may be deleted, or not synced yet.',
  denied: 'The camera is not allowed. Allow it in the phone’s settings to scan labels.',
}
