import type { Phrases } from '../phrases'

export const miteLevels: Phrases['miteLevels'] = {
  perDay: '%{value} al día',
  percent: '%{value} %',
  limit: { is: 'Límite del mes: %{limit}', over: 'Supera el límite del mes (%{limit})' },
  treated: { during: 'Durante el tratamiento', after: 'En los 14 días tras tratar' },
  outcome: {
    afterwards: 'Después, %{amount}',
    over: '%{change}, por encima del límite',
    within: '%{change}, dentro del límite',
  },
}
