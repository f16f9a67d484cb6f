import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    add: 'Add task',
    new: 'New task',
    markDone: 'Mark done',
    reopen: 'Reopen',
    showMore: 'Show more',
    noneDue: 'No tasks due',
    group: { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming', done: 'Done' },
    empty: {
      title: 'No tasks yet',
      message: 'Note what needs doing and when, and Broodbook can remind you.',
    },
    target: 'Hive or apiary',
    delete: {
      action: 'Delete task',
      title: 'Delete this task?',
      message: 'Its note and its reminder go with it.',
      series: 'Its note and its reminder go with it, and it will not repeat again.',
    },
  },
  de: {
    add: 'Aufgabe anlegen',
    new: 'Neue Aufgabe',
    markDone: 'Erledigt',
    reopen: 'Wieder öffnen',
    showMore: 'Mehr anzeigen',
    noneDue: 'Keine Aufgaben fällig',
    group: { overdue: 'Überfällig', today: 'Heute', upcoming: 'Demnächst', done: 'Erledigt' },
    empty: {
      title: 'Noch keine Aufgaben',
      message: 'Notiere, was wann zu tun ist. Broodbook kann dich daran erinnern.',
    },
    target: 'Volk oder Bienenstand',
    delete: {
      action: 'Aufgabe löschen',
      title: 'Diese Aufgabe löschen?',
      message: 'Ihre Notiz und ihre Erinnerung werden mit gelöscht.',
      series:
        'Ihre Notiz und ihre Erinnerung werden mit gelöscht, und sie wiederholt sich nicht mehr.',
    },
  },
  fr: {
    add: 'Ajouter une tâche',
    new: 'Nouvelle tâche',
    markDone: 'Terminer',
    reopen: 'Rouvrir',
    showMore: 'Afficher plus',
    noneDue: 'Aucune tâche à faire',
    group: { overdue: 'En retard', today: 'Aujourd’hui', upcoming: 'À venir', done: 'Terminées' },
    empty: {
      title: 'Pas encore de tâche',
      message: 'Notez ce qu’il faut faire et quand. Broodbook peut vous le rappeler.',
    },
    target: 'Ruche ou rucher',
    delete: {
      action: 'Supprimer la tâche',
      title: 'Supprimer cette tâche ?',
      message: 'Sa note et son rappel seront supprimés aussi.',
      series: 'Sa note et son rappel seront supprimés aussi, et elle ne se répétera plus.',
    },
  },
  es: {
    add: 'Añadir tarea',
    new: 'Nueva tarea',
    markDone: 'Completar',
    reopen: 'Reabrir',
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
  },
})
