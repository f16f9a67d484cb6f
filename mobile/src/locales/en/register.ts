export const register = {
  allApiaries: 'All apiaries',
  complete: 'Every entry has all that the law asks for.',
  onlyIncomplete: 'Show only these',
  showAll: 'Show all',
  incomplete: {
    one: '%{count} entry lacks a legal detail. Tap it to complete it.',
    other: '%{count} entries lack a legal detail. Tap one to complete it.',
  },
  withdrawal: 'withdrawal until %{day}',
  missing: 'Missing: %{fields}',
  saveFor: {
    one: 'Save for %{count} hive',
    other: 'Save for %{count} hives',
  },
  moreDetails: 'More details',
  otherPasses: {
    title: 'Also for the other passes',
    detail: 'Fills in only what they lack',
  },
  wholeEntry: 'Open the whole entry',
  keeper: {
    title: 'Your details',
    empty: 'Name, address and registration number, for the printed register',
    name: 'Name',
    address: 'Address',
  },
  marks: {
    title: 'Mark missing details',
    detail: 'Those that EU law asks for',
  },
  csv: 'CSV',
  pdf: 'Share PDF',
  empty: {
    title: 'No treatments yet',
    message: 'Record a treatment on a hive, and it appears here, ready for the bee inspector.',
    action: 'Choose a hive',
  },
}
