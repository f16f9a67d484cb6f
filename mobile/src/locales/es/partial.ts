import type { Phrases } from '../phrases'

export const partial: Phrases['partial'] = {
  unfetched: {
    line: 'Parte de tu cuaderno aún no está en este teléfono.',
    title: 'Tu cuaderno aún no está completo',
    message: 'El resto llega solo mientras Broodbook está abierto y hay cobertura.',
  },
  newer: {
    line: 'Actualiza Broodbook para ver todo tu cuaderno.',
    title: 'Actualiza Broodbook',
    message:
      'Una versión más reciente ha escrito registros que esta no puede leer por completo. Están a salvo y aparecerán al actualizar.',
  },
  caveat: 'Esto abarca solo una parte del cuaderno. Pueden faltar registros.',
  archive:
    'Este archivo se creó en un teléfono que solo tenía parte del cuaderno. Pueden faltarle registros.',
  newerSetting:
    'Actualiza Broodbook para usar un ajuste elegido en una versión más reciente. Mientras tanto, este teléfono usa los ajustes de abajo.',
  inFileName: 'incompleto',
  noImport:
    'Para importar, todo tu cuaderno debe estar en este teléfono; si no, podrían duplicarse registros.',
  locked:
    'Actualiza Broodbook para cambiar o eliminar esto. Contiene datos de una versión más reciente.',
  exportIntro:
    'El archivo zip solo tendrá la parte que este teléfono puede mostrar, así que no es una copia completa.',
  exportPart: 'Exportar esta parte',
}
