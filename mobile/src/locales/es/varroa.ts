import type { Phrases } from '../phrases'

export const varroa: Phrases['varroa'] = {
  pulled: 'Bandeja retirada',
  days: 'Días de caída',
  total: 'Ácaros',
  photos: 'Fotos de la bandeja',
  perDay: '%{rate} ácaros al día',
  perDayAtLeast: 'Al menos %{rate} ácaros al día',
  aboveMarks: 'Marcas: %{marked}, más %{own} que añadiste',
  belowMarks: 'Marcas: %{marked}, menos %{own} que quitaste',
  marked: { one: '%{count} ácaro marcado', other: '%{count} ácaros marcados' },
  proposal:
    'Es una propuesta. Los restos pueden parecer ácaros, así que revísalos antes de guardar.',
  duringTreatment: 'Contado durante un tratamiento, cuando caen muchos más ácaros de lo normal.',
  afterTreatment:
    'La bandeja estuvo puesta en los 14 días tras un tratamiento, cuando aún caen más ácaros de lo normal.',
  noBoard: 'No se detecta la bandeja — repite la foto con luz uniforme',
  tooManyMarks: 'Un conteo admite como máximo %{count} marcas. Quita una foto y escribe el total.',
  gaps: {
    whole: {
      one: 'Al total le falta la foto %{numbers}.',
      other: 'Al total le faltan las fotos %{numbers}.',
    },
    part: {
      one: 'Al total le falta una parte de la foto %{numbers}.',
      other: 'Al total le faltan partes de las fotos %{numbers}.',
    },
    doubt: {
      one: 'El conteo de la foto %{numbers} puede quedarse corto.',
      other: 'El conteo de las fotos %{numbers} puede quedarse corto.',
    },
    advice: 'Antes de guardar, vuelve a intentarlo de cerca o revisa tú la bandeja.',
    settle: 'Lo revisé: el total es correcto',
    error: 'Puede quedarse corto',
  },
  doubt: {
    too_far:
      'Los puntos son muy pequeños y pueden faltar ácaros. Repítela más de cerca, con una foto de cada cuarto.',
    not_sure_board:
      'Puede que no sea una bandeja, y pueden faltar ácaros. Acércate hasta que la bandeja llene la foto.',
    unclear:
      'Hay muchos puntos dudosos y pueden faltar ácaros. Revísalos o repite la foto más de cerca.',
  },
  guide: {
    title: 'Una foto de cada cuarto',
    message:
      'De cerca, desde arriba y con luz uniforme. Las fotos se suman. También puedes escribir el número de ácaros.',
  },
  photo: {
    numbered: 'Foto %{number}',
    partUncounted: 'La parte sombreada no se ha contado. Marca sus ácaros a mano o repite la foto.',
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
    maybeTitle: 'Posibles ácaros',
    maybeHint: 'Estos no se han contado. Toca los que sean ácaros. Los más probables van primero.',
    maybe: 'Posible ácaro %{number}',
    check: 'Revisar si faltan ácaros',
    open: { one: 'Revisar %{count} ácaro', other: 'Revisar %{count} ácaros' },
    confirm: { one: 'Confirmar %{count} ácaro', other: 'Confirmar %{count} ácaros' },
  },
  high: {
    flag: 'Poner marca roja',
    task: 'Añadir una tarea para mañana',
    flagNote: 'Caída alta de varroa',
    taskTitle: 'Decidir un tratamiento contra la varroa',
  },
  delete: {
    action: 'Eliminar conteo',
    title: '¿Eliminar este conteo?',
    message: 'También se eliminarán sus fotos. No se puede deshacer.',
  },
}
