import type { Phrases } from '../phrases'

export const yardHistory: Phrases['yardHistory'] = {
  title: 'Historial',
  detail: 'Notas, trabajos, traslados y miel',
  honey: 'Miel',
  seasonHoney: 'Miel: %{amount}',
  arrival: {
    one: '%{count} colmena llegó de %{apiary}',
    other: '%{count} colmenas llegaron de %{apiary}',
  },
  departure: {
    one: '%{count} colmena salió hacia %{apiary}',
    other: '%{count} colmenas salieron hacia %{apiary}',
  },
  addNote: 'Añadir una nota',
  when: 'Cuándo',
  nothing: 'Escribe una nota o añade una foto',
  empty: {
    title: 'Aún no hay nada',
    message:
      'Anota qué florece aquí o qué dijo el dueño del terreno. Los trabajos en varias colmenas, los traslados y la miel aparecen solos.',
  },
  delete: {
    action: 'Eliminar nota',
    title: '¿Eliminar esta nota?',
    message: 'También se eliminarán sus fotos. No se puede deshacer.',
  },
}
