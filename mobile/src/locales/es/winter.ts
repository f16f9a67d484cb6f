import type { Phrases } from '../phrases'

export const winter: Phrases['winter'] = {
  title: 'Reservas de invierno',
  short: 'Faltan %{weight}, unos %{feed}',
  syrup: '%{volume} de jarabe 2:1',
  fondant: '%{weight} de fondant',
  enough: 'Ha alcanzado su objetivo',
  fromFrames: {
    one: 'Según %{count} cuadro de reservas el %{date}, a %{each}.',
    other: 'Según %{count} cuadros de reservas el %{date}, a %{each} cada uno.',
  },
  fromWeight:
    'Según %{weight} el %{date}, menos %{empty} de la colmena y %{bees} de abejas y cría.',
  withSupers: 'Incluye lo que hay en las alzas.',
  fedSince: 'El alimento dado después suma %{weight}.',
  notFedSince: 'Sin alimento desde entonces.',
  leftOut: 'Sin contar: %{kinds}.',
  unnamedFeed: 'alimento sin especificar',
  lack: {
    nothingRecent: 'Sin datos: ni conteo de reservas ni peso en los últimos %{days} días.',
    takenSince:
      'No se conocen desde la cosecha, la división o la retirada de un alza. Cuenta o pesa de nuevo.',
    emptyKg: 'Para calcular con su peso, falta el de la colmena vacía.',
    frameKg: 'Para calcular con sus cuadros, falta lo que contiene uno lleno.',
    belowEmpty: 'Sin datos: pesa menos que la colmena vacía. Revisa ambas cifras.',
  },
  tally: {
    short: { one: '%{count} colmena escasa', other: '%{count} colmenas escasas' },
    enough: '%{count} en el objetivo',
    unknown: '%{count} sin datos',
  },
  guidance: 'Son estimaciones orientativas, más bien a la baja.',
  yardTarget: 'Objetivo: %{weight} por colmena',
  feed: { one: 'Alimentar %{count} colmena', other: 'Alimentar %{count} colmenas' },
  weigh: {
    title: 'Pesar el colmenar',
    save: { one: 'Guardar %{count} peso', other: 'Guardar %{count} pesos' },
    saved: { one: '%{count} peso guardado', other: '%{count} pesos guardados' },
    emptyHint:
      'Con sus panales vacíos y sin abejas. Se guarda para cada colmena pesada de ese tipo que aún no lo tenga.',
  },
  form: {
    when: 'Cuándo',
    weightNow: 'Peso actual',
    thisHive: 'Valores de esta colmena',
    empty: 'Peso en vacío',
    emptyHint: 'con sus panales vacíos',
    frame: 'Reservas en un cuadro lleno',
    usually: '%{weight} si se deja vacío',
    target: 'Su propio objetivo',
    targetHint: 'el del colmenar si se deja vacío',
  },
  delete: {
    action: 'Eliminar el pesaje',
    title: '¿Eliminar este pesaje?',
    message: 'Las reservas de la colmena se recalculan sin él.',
  },
  rest: {
    title: '¿Empieza la invernada?',
    detail: { one: 'Para %{count} colmenar', other: 'Para %{count} colmenares a la vez' },
    explanation: 'Hasta el último día no toca ninguna revisión, y la falta de huevos no da aviso.',
    lastDay: 'Último día de invernada',
    past: 'Ese día ya pasó',
    start: 'Empezar la invernada',
    decline: 'Este invierno no',
  },
  about: 'Unos %{weight} · objetivo %{target}',
  enoughWithSupers: 'En el objetivo con sus alzas. Vuelve a pesar sin ellas.',
}
