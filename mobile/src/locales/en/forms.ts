export const forms = {
  draft: {
    restored: 'Your unfinished entry is back, as you left it.',
    from: 'This unfinished entry is for %{date} (%{ago}).',
    left: 'You left this unfinished on %{date} (%{ago}).',
    carryOn: 'Go on with it',
    startAfresh: 'Start afresh',
    saveFor: 'Save it for %{date}',
  },
  higherNumber: 'Or type the number',
  whichNumber: 'Which do you mean?',
  unusual: {
    title: '%{label}: %{amount}?',
    message: 'That is far more than usual.',
    save: 'Save anyway',
    correct: 'Correct it',
  },
  search: {
    label: 'Search by name',
    more: 'Search to find the rest (%{count}).',
  },
}
