import type { Phrases } from '../phrases'

export const queens: Phrases['queens'] = {
  current: 'Reina actual',
  past: 'Reinas anteriores',
  named: 'Reina de %{year}',
  colony: 'Colonia',
  status: 'Estado',
  established: 'Instalada el',
  add: 'Añadir reina',
  replace: 'Cambiar la reina',
  end: 'Dar de baja',
  leaving: 'Sale la reina de %{year}',
  arriving: 'La nueva reina',
  year: 'Año',
  origin: 'Origen',
  markColor: 'Color de marcado',
  suggested: 'sugerido: %{color}',
  markNumber: 'Número de marcado',
  startedOn: 'En la colmena desde',
  herEnd: 'Su baja',
  ended: 'De baja',
  movedAway: 'Pasó a otra colmena',
  reason: 'Motivo',
  chooseReason: 'Elige un motivo',
  endedOn: 'Fecha de baja',
  clearIfBack: 'bórrala si vuelve a aparecer',
  beforeArrival: 'Es anterior a su llegada a la colmena',
  willBeQueenless: '%{name} figurará como huérfana hasta que añadas una reina.',
  queenless: {
    title: 'Sin reina',
    message: 'Añádela cuando esté introducida o poniendo, y la colonia volverá a estar activa.',
  },
  unrecorded: {
    title: 'Reina sin registrar',
    message: 'Crea su ficha para guardar su edad, su marca, sus fotos y tus observaciones.',
  },
  gone: {
    title: 'Sin reina actual',
    message: 'Esta colonia ya no se lleva. Añadir una reina no cambia su estado.',
  },
  delete: {
    action: 'Eliminar reina',
    title: '¿Eliminar esta reina?',
    message:
      'Sus observaciones y fotos se eliminan con ella. Para conservarlas, dala de baja o cámbiala.',
  },
  observation: {
    list: 'Observaciones',
    add: 'Añadir observación',
    text: '¿Qué has visto?',
    delete: 'Eliminar observación',
    deleteTitle: '¿Eliminar esta observación?',
  },
  colonyUntil: 'Hasta',
  earlierColonies: 'Colonias anteriores',
  raising: {
    title: 'Criando una reina',
    message: 'Cuando anotes a la reina o sus huevos en una revisión, un toque creará su ficha.',
  },
  sighted: {
    title: 'Reina sin ficha',
    message:
      'Una revisión encontró una reina o sus huevos. La colmena cuenta como huérfana hasta que la añadas.',
  },
}
