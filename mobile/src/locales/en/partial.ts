export const partial = {
  unfetched: {
    line: 'Part of your journal is not on this phone yet.',
    title: 'Your journal is not all here yet',
    message: 'The rest comes by itself while Broodbook is open and has a signal.',
  },
  newer: {
    line: 'Update Broodbook to see your whole journal.',
    title: 'Update Broodbook',
    message:
      'A newer version has written records that this one cannot read in full. They are safe, and appear after the update.',
  },
  caveat: 'This covers only part of the journal. Records may be missing.',
  archive:
    'This archive was made on a phone that held only part of the journal. Records may be missing from it.',
  newerSetting:
    'Update Broodbook to use a setting that a newer version chose. Until then, this phone uses the settings below.',
  inFileName: 'incomplete',
  noImport: 'Importing needs your whole journal on this phone, or it could add records twice.',
  locked:
    'Update Broodbook to change or delete this. It holds something that a newer version wrote.',
  exportIntro:
    'The zip file will hold only the part that this phone can show, so it is not a full copy.',
  exportPart: 'Export this part',
}
