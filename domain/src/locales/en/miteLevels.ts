export const miteLevels = {
  perDay: '%{value} a day',
  percent: '%{value}%',
  limit: { is: 'Month’s limit: %{limit}', over: 'Over the month’s limit of %{limit}' },
  treated: { during: 'During treatment', after: 'Within 14 days of treatment' },
  outcome: {
    afterwards: 'Afterwards %{amount}',
    over: '%{change}, over the limit',
    within: '%{change}, within the limit',
  },
}
