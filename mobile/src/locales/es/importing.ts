import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importar',
  intro: 'Trae tu historial. Verás lo que se va a añadir antes de guardar nada.',
  sheet: {
    title: 'Una hoja de cálculo',
    detail:
      'Un libro .xlsx o un CSV con revisiones, tratamientos, conteos, reinas u otros registros, con columnas como Colmena y Fecha',
  },
  otherApp: {
    title: 'La exportación de otra app',
    detail: 'El zip de hive-pal u Openbeehive, con sus fotos',
  },
  archive: {
    title: 'Un archivo de Broodbook',
    detail: 'El zip de una exportación. Recupera lo que falta y no toca lo demás',
  },
  choose: 'Elegir un archivo',
  another: 'Importar otro archivo',
  waiting: 'El archivo deja una pregunta abierta. Respóndela para ver lo que se añadirá.',
  strays: 'Colmenas importadas',
  willAdd: 'Se añadirá',
  nothingNew: 'Nada que añadir',
  newHives: 'Colmenas nuevas',
  newApiaries: 'Colmenares nuevos',
  alreadyThere: { title: 'Ya en tu cuaderno', detail: 'Se quedan como están' },
  first: 'Los primeros registros',
  check: {
    title: 'Compruébalo',
    confirm: 'Es correcto',
    open: {
      one: '%{count} respuesta por comprobar',
      other: '%{count} respuestas por comprobar',
    },
  },
  topic: {
    title: 'Cómo se lee el archivo',
    file: 'Filas, fechas y unidades',
    columns: 'Columnas',
    words: 'Palabras y escalas',
  },
  knownHive: 'O una de tus colmenas',
  filled: {
    title: 'Ya importados',
    detail: 'Solo se rellenan sus campos vacíos',
  },
  outcome: {
    leftOut: 'Filas omitidas',
    notTaken: 'Distinto en tu cuaderno',
    inNote: 'Guardado en la nota',
    passedOver: 'Pasado por alto',
  },
  leftOutAdvice: 'Corrige el archivo y vuelve a importarlo. Nada se añade dos veces.',
  addRecords: {
    one: 'Importar %{count} registro',
    other: 'Importar %{count} registros',
  },
  earlier: {
    title: 'Importaciones anteriores',
    unnamed: 'Archivo importado',
    records: {
      one: '%{count} registro',
      other: '%{count} registros',
    },
  },
  undo: {
    action: 'Deshacer esta importación',
    title: '¿Deshacer esta importación?',
    confirm: 'Deshacer',
    removes: {
      one: 'Se elimina %{count} registro, con los cambios que haya tenido.',
      other: 'Se eliminan %{count} registros, con los cambios que hayan tenido.',
    },
    places: 'Entre ellos: %{names}.',
    empties: {
      one: 'Lo que rellenó se quita de %{count} registro.',
      other: 'Lo que rellenó se quita de %{count} registros.',
    },
    keeps: 'Se quedan, porque tienen otros registros: %{names}.',
    busy: 'Deshaciendo la importación…',
    done: 'La importación se ha deshecho.',
  },
  add: 'Importar',
  restore: 'Restaurar',
  adding: 'Añadiendo a tu cuaderno…',
  nothingAdded: 'No se ha añadido nada.',
  neverSynced:
    'Este teléfono no ha terminado su primera sincronización. Si estos registros ya están en tu cuenta, espera o los tendrás duplicados.',
  keeperDetails: 'Tus datos para el registro',
  photos: 'Fotos',
  namesakes: {
    ask: 'Tu cuaderno ya tiene %{names}. ¿Son los mismos que los del archivo?',
    same: 'Sí, juntarlos',
    apart: 'No, conservar ambos',
    means: {
      same: 'Las colmenas del mismo nombre pasan a ser una, con los registros de ambas. No se puede deshacer.',
      apart: 'Los del archivo llevarán un número tras el nombre.',
    },
  },
  damagedPhotos: {
    one: '%{count} foto del archivo está dañada o es demasiado grande, y se ha omitido.',
    other: '%{count} fotos del archivo están dañadas o son demasiado grandes, y se han omitido.',
  },
  type: {
    apiary: 'Colmenares',
    hive: 'Colmenas',
    queen: 'Reinas',
    queenObservation: 'Observaciones de reinas',
    inspection: 'Revisiones',
    event: 'Eventos',
    varroaCount: 'Conteos de varroa',
    miteWash: 'Muestras de abejas',
    weighing: 'Pesajes',
    queenPlan: 'Planes de cría',
    task: 'Tareas',
    chatMessage: 'Mensajes',
    boxChange: 'Cambios de alzas',
    honeyLot: 'Lotes de miel',
    honeyTake: 'Retiradas de miel',
    apiaryNote: 'Notas del colmenar',
  },
  done: {
    title: { one: '%{count} registro importado', other: '%{count} registros importados' },
    message: 'Todo está ya en este teléfono y se sincronizará cuando haya cobertura.',
    action: 'Ir a los colmenares',
  },
  unreadable: {
    foreign:
      'Esto no es un libro de cálculo ni una exportación de Broodbook, hive-pal u Openbeehive. En tu hoja de cálculo, elige Guardar como y luego «.xlsx» o «CSV UTF-8».',
    damaged:
      'Este archivo está dañado o incompleto. Cópialo de nuevo a este teléfono o usa otra exportación.',
    newer:
      'Este archivo es de una versión más reciente de Broodbook. Actualiza la app y vuelve a importarlo.',
    tooLarge:
      'Descomprimido, este archivo es demasiado grande: más de %{megabytes} MB de registros o fotos desmesuradas.',
  },
}
