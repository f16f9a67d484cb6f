import type { Phrases } from '../phrases'

export const varroa: Phrases['varroa'] = {
  pulled: 'Bandeja retirada',
  days: 'Días de caída',
  total: 'Ácaros',
  photos: 'Fotos de la bandeja',
  perDay: '%{rate} ácaros al día',
  marked: { one: '%{count} ácaro marcado', other: '%{count} ácaros marcados' },
  proposal:
    'Es una propuesta. Los restos pueden parecer ácaros, así que revísalos antes de guardar.',
  duringTreatment: 'Contado durante un tratamiento, cuando caen muchos más ácaros de lo normal.',
  noBoard: 'No se detecta la bandeja — repite la foto con luz uniforme',
  tooManyMarks: 'Un conteo admite como máximo %{count} marcas. Quita una foto y escribe el total.',
  guide: {
    title: 'Una foto de cada cuarto',
    message:
      'De cerca, desde arriba y con luz uniforme. Las fotos se suman. También puedes escribir el número de ácaros.',
  },
  photo: {
    uncounted: 'Ningún ácaro marcado',
    find: 'Buscar ácaros',
    mark: 'Marcar a mano',
    correct: 'Corregir las marcas',
    open: 'Abrir la foto',
    remove: 'Quitar foto',
    removeQuestion: '¿Quitar esta foto y sus marcas?',
    missing: 'Esta foto aún no está en este teléfono.',
  },
  marker: {
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    hint: 'Toca un ácaro para marcarlo, o un círculo para quitarlo.',
  },
  review: {
    title: '¿Son ácaros?',
    hint: 'Un ácaro es un óvalo liso, marrón rojizo. Toca todo lo demás. Los menos seguros van primero.',
    mite: 'Ácaro %{number}',
    open: { one: 'Revisar %{count} ácaro', other: 'Revisar %{count} ácaros' },
    confirm: { one: 'Confirmar %{count} ácaro', other: 'Confirmar %{count} ácaros' },
  },
  high: {
    flag: 'Poner marca roja',
    task: 'Añadir una tarea para mañana',
    flagNote: 'Caída alta de varroa',
    taskTitle: 'Decidir un tratamiento contra la varroa',
  },
  history: {
    title: 'Caída de varroa · 12 meses',
    series: 'Ácaros al día',
    add: 'Contar ácaros',
    empty:
      'Ningún conteo en el último año. Pon una bandeja bajo la colmena unos días y cuenta lo que haya caído.',
  },
  delete: {
    action: 'Eliminar conteo',
    title: '¿Eliminar este conteo?',
    message: 'También se eliminarán sus fotos. No se puede deshacer.',
  },
}
