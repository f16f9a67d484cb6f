import type { Phrases } from '../phrases'

export const yard: Phrases['yard'] = {
  view: {
    tiles: 'Mosaico',
    list: 'Lista',
    table: 'Tabla',
  },
  select: 'Elegir',
  stop: 'Terminar la selección',
  selected: 'Selección: %{count} de %{total}',
  sortBy: 'Ordenar por %{column}',
  ascending: 'de menor a mayor',
  descending: 'de mayor a menor',
  needsAttention: 'Necesita atención',
  age: {
    days: '%{count} d',
    months: '%{count} m.',
  },
  treated: 'tratada',
  legend:
    'Cada cifra es la última comprobada: cuadros, alzas, ácaros al día (o % de una muestra) y peso. Si tiene más de %{count} días, se indica su antigüedad.',
  gone: 'Muertas, vendidas o fusionadas',
}
