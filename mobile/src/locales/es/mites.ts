import type { Phrases } from '../phrases'

export const mites: Phrases['mites'] = {
  title: 'Ácaros',
  empty:
    'Ningún conteo en el último año. Cuenta lo que cae en la bandeja en unos días, o lava media taza de abejas.',
  guidance: 'Los límites son orientativos, para climas templados. Puedes desactivarlos en Ajustes.',
  add: {
    varroaCount: 'Contar ácaros',
    miteWash: 'Añadir muestra',
  },
  type: {
    varroaCount: 'Bandejas',
    miteWash: 'Muestras',
  },
  chart: {
    varroaCount: 'Ácaros al día',
    miteWash: 'Ácaros por 100 abejas',
    treated: 'Caída por tratamiento',
    limit: 'Límite del mes',
  },
  wash: {
    mites: 'Ácaros encontrados',
    bees: 'Abejas',
    beesHint: 'media taza son 300, y 50 g son 500',
    method: 'Método',
    when: 'Cuándo',
  },
  delete: {
    action: 'Eliminar muestra',
    title: '¿Eliminar esta muestra?',
    message: 'No se puede deshacer.',
  },
  list: {
    title: 'Muestras',
    hint: 'Deja vacía la colmena que no hayas muestreado.',
    save: {
      one: 'Guardar %{count} muestra',
      other: 'Guardar %{count} muestras',
    },
    saved: {
      one: '%{count} muestra guardada',
      other: '%{count} muestras guardadas',
    },
  },
  course: {
    once: '%{product}, %{from}',
    between: '%{product}, del %{from} al %{to}',
    nextPass: 'Aplicación %{pass} de %{passes}, prevista el %{date}',
    recordPass: 'Registrar la aplicación',
    noRecount: 'Ningún conteo muestra su efecto',
    recountFrom: 'Vuelve a contar desde el %{date}',
    recountNow: '¿Ha funcionado? Un nuevo conteo lo dirá.',
    recount: 'Volver a contar',
  },
  yard: {
    share: '%{count} de %{total}',
    counted: 'contadas',
    treated: 'tratadas',
    tooHigh: 'por tratar',
    notCounted: 'Sin recuento en %{count} días',
    treat: 'Tratar',
    treatSome: {
      one: 'Tratar %{count} colmena',
      other: 'Tratar %{count} colmenas',
    },
  },
}
