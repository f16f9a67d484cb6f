export const hiveCard = {
  title: 'Hive card',
  date: 'Date',
  remarks: 'Signs and notes',
}
