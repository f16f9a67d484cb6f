import type { Phrases } from '../phrases'

export const exporting: Phrases['exporting'] = {
  title: 'Exportar todo',
  intro:
    'Todo tu cuaderno va en un archivo zip, para guardarlo donde quieras. No necesita cobertura.',
  sheets: {
    title: 'Hojas de cálculo',
    detail: 'Un archivo CSV por cada tipo de registro y otro con las lecturas de tus básculas',
  },
  backup: {
    title: 'Una copia de seguridad',
    detail: 'Importa el zip para recuperar lo borrado o llenar una cuenta nueva',
  },
  withPhotos: {
    title: 'Incluir las fotos',
    detail: 'El archivo será mucho más grande. Las de otros teléfonos necesitan cobertura',
  },
  export: 'Exportar y compartir',
  fetching: 'Descargando fotos…',
  skip: 'Omitir',
  packing: 'Preparando el archivo…',
  records: { one: '%{count} registro', other: '%{count} registros' },
  photos: { one: '%{count} foto', other: '%{count} fotos' },
  done: 'El archivo contiene %{records} y %{photos}.',
  missing:
    'No se han podido descargar fotos de estos registros. Sincroniza el teléfono que las hizo y vuelve a exportar con cobertura.',
  leftOut: { one: 'Falta %{count} foto', other: 'Faltan %{count} fotos' },
}
