import type { Phrases } from '../phrases'

export const tasks: Phrases['tasks'] = {
  add: 'Ajouter une tâche',
  new: 'Nouvelle tâche',
  markDone: 'Terminer',
  reopen: 'Rouvrir',
  afterThisWeek: 'Après cette semaine',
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
    title: 'Supprimer cette tâche ?',
    message: 'Sa note et son rappel seront supprimés aussi.',
    series: 'Sa note et son rappel seront supprimés aussi, et elle ne se répétera plus.',
  },
  hiddenWhileGone: 'Cette colonie n’est plus là : ses tâches en cours sont masquées.',
  allApiaries: 'Tous les ruchers',
}
