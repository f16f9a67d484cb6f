import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importar',
  intro: 'Trae tu historial. Verás lo que se va a añadir antes de guardar nada.',
  sheet: {
    title: 'Una hoja de cálculo',
    detail:
      'Colmenas, revisiones, tratamientos, alimentaciones o cosechas, en formato «CSV UTF-8», con columnas como Colmena y Fecha',
  },
  archive: {
    title: 'Un archivo de Broodbook',
    detail: 'El zip de una exportación. Recupera lo que falta y no toca lo demás',
  },
  choose: 'Elegir un archivo',
  another: 'Importar otro archivo',
  waiting: 'El archivo deja una pregunta abierta. Respóndela para ver lo que se añadirá.',
  columns: {
    title: 'Columnas y unidades',
    kind: 'El archivo contiene',
    unit: 'Unidad del archivo',
    litres: 'litros',
    absent: 'No está en el archivo',
    unnamed: 'Columna %{number}',
    unread: {
      one: 'Esta columna no se importa: %{names}',
      other: 'Estas columnas no se importan: %{names}',
    },
  },
  apiary: {
    label: 'Colmenar de las filas que no lo indican',
    byName: 'Buscar la colmena por su nombre',
  },
  strays: 'Colmenas importadas',
  willAdd: 'Se añadirá',
  nothingNew: 'Nada que añadir',
  newHives: 'Colmenas nuevas',
  newApiaries: 'Colmenares nuevos',
  alreadyThere: { title: 'Ya en tu diario', detail: 'Se quedan como están' },
  leftOut: {
    title: 'Filas omitidas',
    detail: 'Corrige el archivo y vuelve a importarlo. Nada se añade dos veces.',
  },
  sample: 'Así se leyó la línea %{line}',
  add: 'Importar',
  addRows: { one: 'Importar %{count} fila', other: 'Importar %{count} filas' },
  addGoodRows: { one: 'Importar %{count} fila válida', other: 'Importar %{count} filas válidas' },
  restore: 'Restaurar',
  adding: 'Añadiendo a tu diario…',
  nothingAdded: 'No se ha añadido nada.',
  neverSynced:
    'Este teléfono no ha terminado su primera sincronización. Si estos registros ya están en tu cuenta, espera o los tendrás duplicados.',
  photos: 'Fotos',
  type: {
    apiary: 'Colmenares',
    hive: 'Colmenas',
    queen: 'Reinas',
    queenObservation: 'Observaciones de reinas',
    inspection: 'Revisiones',
    event: 'Eventos',
    varroaCount: 'Conteos de varroa',
    miteWash: 'Muestras de abejas',
    task: 'Tareas',
    chatMessage: 'Mensajes',
    boxChange: 'Cambios de alzas',
  },
  done: {
    title: { one: '%{count} registro añadido', other: '%{count} registros añadidos' },
    message: 'Todo está ya en este teléfono y se sincronizará cuando haya cobertura.',
    action: 'Ir a los colmenares',
  },
  unreadable: {
    foreign:
      'Esto no es un CSV ni un archivo de Broodbook. En tu hoja de cálculo, elige Guardar como y luego «CSV UTF-8».',
    damaged:
      'Este archivo está dañado o incompleto. Cópialo de nuevo a este teléfono o usa otra exportación.',
    newer:
      'Este archivo es de una versión más reciente de Broodbook. Actualiza la app y vuelve a importarlo.',
    tooLarge:
      'Descomprimido, este archivo es demasiado grande: más de %{megabytes} MB de registros o fotos desmesuradas.',
  },
}
