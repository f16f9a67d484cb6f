import type { Phrases } from '../phrases'

export const yields: Phrases['yields'] = {
  waiting: {
    one: 'La miel de %{count} colmena aún no se ha pesado y no cuenta en este total.',
    other: 'La miel de %{count} colmenas aún no se ha pesado y no cuenta en este total.',
  },
  uncounted: {
    one: '%{count} lote tiene miel que no es de ninguna colmena y no cuenta en este total.',
    other: '%{count} lotes tienen miel que no es de ninguna colmena y no cuenta en este total.',
  },
  weighed: 'Pesado',
  notWeighed: 'Sin pesar por separado',
  estimates: '≈ indica una estimación: una parte de un peso anotado para varias colmenas.',
  honey: 'Miel',
  mean: 'Media del colmenar',
  ofMean: '%{percent} de la media',
  partOfSeason: 'Parte de la temporada',
  leftWithSwarm: 'Se fue con un enjambre',
  temperament: 'Mansedumbre',
  swarming: 'Enjambrazón',
  drop: 'Ácaros al día',
  wash: 'Ácaros por 100 abejas',
  outOf: '%{value} de %{total}',
  behind: {
    harvests: { one: '%{count} cosecha', other: '%{count} cosechas' },
    inspections: { one: '%{count} revisión', other: '%{count} revisiones' },
    counts: { one: '%{count} conteo', other: '%{count} conteos' },
  },
}
