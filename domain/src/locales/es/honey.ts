import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  book: 'Libro de miel',
  lot: 'Lote %{number}',
  lots: { one: '%{count} lote', other: '%{count} lotes' },
  hives: { one: '%{count} colmena', other: '%{count} colmenas' },
  supers: { one: '%{count} alza', other: '%{count} alzas' },
  frames: { one: '%{count} cuadro', other: '%{count} cuadros' },
  notWeighed: 'Aún sin pesar',
  soFar: '%{amount} hasta ahora',
  inNoLot: 'Sin lote',
  inSeason: '%{amount} retirados en %{season}',
  total: '%{amount} en total',
  loose: '%{amount} sin lote',
  sources: 'Colmenar, fecha de cosecha, colmenas',
  estimates: '≈ indica una estimación: la parte de un peso tomado para varias colmenas.',
  warning: {
    empty: 'Sin colmenas, fuera del total',
    hiveDeleted: 'Colmenas eliminadas fuera del total',
    withdrawal: 'Durante un tratamiento o su espera',
    mayFerment: 'Puede fermentar',
    onlyHeather: 'Más del 20 % de agua',
    tooWet: 'Más del 23 % de agua',
    tooLight: 'Revisa el peso',
    takenLater: 'Revisa las fechas',
    numberTaken: 'Número repetido',
  },
}
