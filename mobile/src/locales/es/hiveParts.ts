import type { Phrases } from '../phrases'

export const hiveParts: Phrases['hiveParts'] = {
  needsApiary: {
    title: 'Añade primero un colmenar',
    message: 'Las colmenas y las tareas pertenecen a un colmenar.',
    action: 'Añadir colmenar',
  },
  chosen: {
    all: { one: '%{count} colmena', other: 'Las %{count} colmenas' },
    some: '%{count} de %{total} colmenas',
  },
  flag: 'Marca',
  flagNote: '¿Para qué?',
  nameClash: 'Nombre repetido',
  inspected: 'Revisada %{when}',
  neverInspected: 'Aún sin revisar',
  deathCause: 'Causa',
  unknownCause: 'Desconocida',
  newBeesOrigin: 'Origen de las nuevas abejas',
  chooseAll: 'Todas',
  chooseNone: 'Ninguna',
  noMatch: 'Ninguna colmena se llama así.',
  range: {
    fill: 'Marcar de %{first} a %{last}',
    hint: 'Para un tramo, marca la primera y la última.',
  },
  foulbrood: {
    title: '¿Mover abejas con sospecha de loque?',
    message:
      'Hay sospecha de loque en %{names}. Mover abejas, panales o material puede propagarla.',
    save: 'Guardar de todos modos',
  },
}
