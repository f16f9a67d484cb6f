import type { Phrases } from '../phrases'

export const putAway: Phrases['putAway'] = {
  title: 'Archivado',
  detail: 'Sale de tu lista y conserva su historial. Vuelve cuando tiene abejas.',
  notice: 'Este colmenar está archivado.',
  bringBack: 'Recuperarlo',
  some: { one: '%{count} colmenar archivado', other: '%{count} colmenares archivados' },
}
