import type { Phrases } from '../phrases'

export const exporting: Phrases['exporting'] = {
  title: 'Exportar todo',
  intro:
    'Todo tu diario va en un archivo zip, para guardarlo donde quieras. No necesita cobertura.',
  sheets: { title: 'Hojas de cálculo', detail: 'Un archivo CSV por cada tipo de registro' },
  backup: {
    title: 'Una copia de seguridad',
    detail: 'Importa el zip para recuperar lo borrado o llenar una cuenta nueva',
  },
  withPhotos: { title: 'Incluir las fotos', detail: 'El archivo será mucho más grande' },
  export: 'Exportar y compartir',
  packing: 'Preparando el archivo…',
  records: { one: '%{count} registro', other: '%{count} registros' },
  photos: { one: '%{count} foto', other: '%{count} fotos' },
  done: 'El archivo contiene %{records} y %{photos}.',
  missing:
    'Estos registros tienen fotos que no están en este teléfono. Ábrelos con cobertura y vuelve a exportar.',
  leftOut: { one: 'Falta %{count} foto', other: 'Faltan %{count} fotos' },
}
