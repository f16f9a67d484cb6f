import type { Phrases } from '../phrases'

export const findings: Phrases['findings'] = {
  queen: { yes: 'reina vista', no: 'reina no vista', unknown: 'reina sin confirmar' },
  eggs: 'huevos vistos',
  noEggs: 'sin huevos',
  brood: 'cría %{count} de 5',
  bees: { one: '%{count} cuadro de abejas', other: '%{count} cuadros de abejas' },
  stores: { one: '%{count} cuadro de reservas', other: '%{count} cuadros de reservas' },
  temperament: 'mansedumbre %{count} de 5',
  framesOfBrood: { one: '%{count} cuadro de cría', other: '%{count} cuadros de cría' },
  seen: {
    yes: 'Sí',
    no: 'No',
    unknown: '?',
  },
}
