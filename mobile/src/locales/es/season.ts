import type { Phrases } from '../phrases'

export const season: Phrases['season'] = {
  title: 'Resumen de temporada',
  honey: 'Miel',
  byMonth: 'Por mes, en %{unit}',
  by: {
    place: 'Por colmenar',
    hive: 'Por colmena',
    queen: 'Por reina',
  },
  queen: 'Reina de %{year}',
  noQueen: 'Reina sin registrar',
  showMore: 'Mostrar más',
  against: {
    more: 'Un %{percent} % más que en %{season} (%{amount})',
    less: 'Un %{percent} % menos que en %{season} (%{amount})',
    plain: '%{amount} en %{season}',
    soFar: 'hasta ahora, frente a %{amount} en toda la temporada %{season}',
    nothing: 'Nada anotado en %{season}',
  },
  feed: 'Alimento aportado',
  unnamedFeed: 'Alimento sin indicar',
  winter: {
    title: 'Bajas de invierno',
    lost: { one: '%{lost} de %{count} colonia', other: '%{lost} de %{count} colonias' },
    share: 'El %{percent} % de las que entraron en el invierno',
    shareSoFar: 'El %{percent} % hasta ahora; el invierno no ha terminado',
    before: 'El invierno anterior: %{lost} de %{count} (%{percent} %)',
    none: 'Ninguna colonia entró en este invierno.',
    rule: 'El invierno va del %{from} al %{to}, según el hemisferio de tus colmenares. Una colonia vendida o fusionada no es una baja.',
  },
  empty: {
    title: 'Aún no hay nada que resumir',
    message: 'Anota una cosecha o una alimentación en una colmena y verás aquí los totales.',
    action: 'Elegir una colmena',
  },
}
