import type { Phrases } from '../phrases'

export const tasks: Phrases['tasks'] = {
  add: 'Añadir tarea',
  new: 'Nueva tarea',
  markDone: 'Completar',
  reopen: 'Reabrir',
  afterThisWeek: 'Después de esta semana',
  showMore: 'Mostrar más',
  noneDue: 'Sin tareas pendientes',
  group: { overdue: 'Atrasadas', today: 'Hoy', upcoming: 'Próximas', done: 'Hechas' },
  empty: {
    title: 'Aún no hay tareas',
    message: 'Anota qué hay que hacer y cuándo. Broodbook puede recordártelo.',
  },
  target: 'Colmena o colmenar',
  delete: {
    action: 'Eliminar tarea',
    title: '¿Eliminar esta tarea?',
    message: 'Su nota y su recordatorio también se eliminarán.',
    series: 'Su nota y su recordatorio también se eliminarán, y no volverá a repetirse.',
  },
  hiddenWhileGone: 'Esta colonia ya no está, así que sus tareas pendientes están ocultas.',
  allApiaries: 'Todos los colmenares',
}
