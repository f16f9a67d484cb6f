export const declarations = {
  title: 'Colony declaration',
  colonies: { one: '%{count} colony', other: '%{count} colonies' },
  coloniesTitle: 'Colonies',
  howMany: 'Number',
  on: 'Colonies on %{date}',
  total: 'Total',
  highest: 'Highest number in %{year}',
  firstOn: 'first on %{date}',
  movements: 'Movements in %{year}',
  noMovements: 'No colony was moved.',
  rule: 'A colony counts from the day it was established through the day it died, was sold or was merged. On the day of a move it counts at its new apiary.',
}
