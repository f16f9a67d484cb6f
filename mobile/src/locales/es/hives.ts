import type { Phrases } from '../phrases'

export const hives: Phrases['hives'] = {
  several: {
    title: 'Añadir varias a la vez',
    count: 'Número de colmenas',
    names: 'Añade de %{first} a %{last}.',
    taken: 'Ya se usa en este colmenar: %{names}',
  },
  add: 'Añadir colmena',
  new: 'Nueva colmena',
  edit: 'Editar colmena',
  setFlag: 'Poner marca',
  search: 'Buscar',
  searchByName: 'Buscar por nombre',
  all: 'Todas %{count}',
  needAttention: 'Por atender %{count}',
  needsAttention: 'Necesita atención',
  queenNotRecorded: 'Reina sin registrar',
  sort: { name: 'Por nombre', lastInspection: 'Por última revisión' },
  tab: {
    timeline: 'Historial',
    queen: 'Reina y colonia',
    monitoring: 'Mediciones',
    tasks: 'Tareas',
  },
  recordTreatment: 'Registrar un tratamiento',
  reason: {
    queenless: 'La colonia no tiene reina',
    chargedCells: 'Realeras con cría el %{date}',
    mayHaveSwarmed: 'Puede haber enjambrado: el %{date} su báscula perdió %{weight} de golpe',
    overdueTask: 'Hay una tarea atrasada',
    inspectionDue: '%{count} días sin revisión',
    foulbrood:
      'Sospecha de loque el %{date}. Avisa a los servicios veterinarios y no metas ni saques abejas, panales ni material.',
    planOverdue:
      'Sin huevos anotados desde el %{date} (%{days} días). Un cuadro de prueba dirá si hay reina.',
    readTestFrame: 'Mira el cuadro de prueba: si tiene realeras, no hay reina',
    noQueenYet: 'Aún no hay reina nueva anotada',
    cells: {
      open: 'Realeras abiertas el %{date}: el enjambre sale más o menos al opercularse la primera',
      sealed:
        'Realeras operculadas el %{date}: el enjambre puede haber salido, así que no las destruyas todas',
    },
    lowStores: {
      one: '%{count} cuadro de reservas el %{date}',
      other: '%{count} cuadros de reservas el %{date}',
    },
    tooManyMites: {
      varroaCount: '%{value} ácaros al día el %{date}, por encima del límite del mes (%{limit})',
      miteWash: '%{value} de infestación el %{date}, por encima del límite del mes (%{limit})',
    },
    unknownFeed: 'el alimento posterior no consta como jarabe, fondant o miel',
    noEggs: 'Sin huevos el %{first} ni el %{date}',
  },
  empty: {
    title: 'Aún no hay colmenas',
    message: 'Añade una colmena y aparecerá aquí con lo que necesite tu atención.',
  },
  noMatch: {
    title: 'Ninguna colmena coincide',
    message: 'Nada encaja con esta búsqueda o estos filtros.',
    action: 'Ver todas las colmenas',
  },
  filter: {
    title: 'Filtros',
    allApiaries: 'Todos los colmenares',
    flag: 'Marca',
    notInspected: 'Sin revisar desde hace más de (días)',
    overdueTask: 'Con tarea atrasada',
    clear: 'Quitar filtros',
    active: { one: '%{count} filtro', other: '%{count} filtros' },
    show: { one: 'Ver %{count} colmena', other: 'Ver %{count} colmenas' },
  },
  form: {
    name: 'Nombre',
    type: 'Tipo de colmena',
    origin: 'Origen de la colonia',
    established: 'Instalada el',
    status: 'Estado',
    needsQueen: 'Su última reina ya no está. Elige Huérfana y añade una reina en Reina y colonia.',
    when: 'Cuándo',
    ofFirstColony: 'de su primera colonia',
    undoMove: 'Venía de allí. Deshaz su último traslado en el historial.',
    undoMerge: 'Deshaz antes su fusión en el historial.',
  },
  delete: {
    action: 'Eliminar colmena',
    title: '¿Eliminar %{name}?',
    message:
      'También se eliminarán sus revisiones, eventos, reinas, conteos, tareas y fotos. No se puede deshacer.',
  },
  keep: {
    title: '¿Conservar sus tratamientos?',
    dead: 'Marcar como muerta',
    sold: 'Marcar como vendida',
    delete: 'Eliminar de todos modos',
    message: {
      one: 'Esta colmena tiene un tratamiento de los últimos cinco años, que la ley puede exigirte conservar. Una colmena muerta o vendida mantiene su historial y deja de contarse.',
      other:
        'Esta colmena tiene %{count} tratamientos de los últimos cinco años, que la ley puede exigirte conservar. Una colmena muerta o vendida mantiene su historial y deja de contarse.',
    },
  },
  correction: 'Una corrección',
  moved: {
    question: '¿Por qué otro colmenar?',
    change: 'Un traslado',
  },
  renamed: {
    question: '¿Por qué otro nombre?',
    change: 'Un nombre nuevo',
  },
  revive: {
    question: '¿Un error, o abejas nuevas?',
    mistake: 'Un error',
    newBees: 'Abejas nuevas',
  },
  remedy: {
    clear: 'Descartar la sospecha',
    flag: 'Cambiar la marca',
    inspect: 'Revisar ahora',
    plan: 'Planear una reina nueva',
    split: 'Dividir la colonia',
    feed: 'Anotar alimentación',
    testFrame: 'Planear un cuadro de prueba',
    task: 'Abrir la tarea',
  },
  giveTestFrame: 'Poner un cuadro de prueba',
  clear: {
    title: '¿Descartar la sospecha de loque?',
    message:
      'Hazlo cuando los servicios veterinarios o un análisis la hayan descartado. La revisión conserva lo que viste.',
  },
}
