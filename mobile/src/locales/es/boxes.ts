import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  title: 'Alzas y cámaras',
  broodBoxes: 'Cámaras de cría',
  supers: 'Alzas',
  howMany: 'Cuántas',
  what: 'Qué se hizo',
  way: {
    on: 'Alzas puestas',
    off: 'Alzas retiradas',
    allOff: 'Todas retiradas',
    counted: 'Cajas contadas',
  },
  comesTo: {
    one: 'La colmena queda con %{count} alza.',
    other: 'La colmena queda con %{count} alzas.',
  },
  haveNone: 'Según tus registros, sin alzas: %{names}.',
  leaveOut: { one: 'Excluirla', other: 'Excluirlas' },
  delete: {
    action: 'Eliminar registro',
    title: '¿Eliminar este registro?',
    message: 'Las cajas de la colmena se calculan de nuevo sin él.',
  },
  when: 'Cuándo',
}
