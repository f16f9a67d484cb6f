export const charts = {
  touch: 'Touch the chart for a value',
  valueOn: '%{value} on %{date}',
  course: '%{label}: from %{first} to %{last}, lowest %{lowest}, highest %{highest}',
}
