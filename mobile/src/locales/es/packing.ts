import type { Phrases } from '../phrases'

export const packing: Phrases['packing'] = {
  title: 'Llevar',
  list: 'Lista de material',
  sum: {
    super: { one: '%{count} alza', other: '%{count} alzas' },
    frames: { one: 'cuadros para %{names}', other: 'cuadros para %{count} colmenas' },
    feed: { one: 'alimento para %{names}', other: 'alimento para %{count} colmenas' },
    nucBox: { one: '%{count} portanúcleos', other: '%{count} portanúcleos' },
  },
  explanation:
    'Según la última revisión de cada colmena. Cada cosa sale de la lista en la siguiente, o al anotar el alza, la alimentación o la división.',
}
