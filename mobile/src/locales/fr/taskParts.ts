import type { Phrases } from '../phrases'

export const taskParts: Phrases['taskParts'] = {
  title: 'Titre',
  titlePrompt: 'Que faut-il faire ?',
  due: 'Échéance',
  reminder: {
    label: 'Rappel',
    none: 'Aucun rappel',
    atTime: 'À l’heure prévue',
    hourBefore: '1 heure avant',
    dayBefore: '1 jour avant',
    past: 'L’heure de ce rappel est passée.',
    denied:
      'Les rappels sont désactivés, car ce téléphone n’autorise pas les notifications de Broodbook. Vos tâches sont quand même enregistrées.',
    openSettings: 'Ouvrir les réglages du téléphone',
    off: 'Les rappels sont désactivés sur ce téléphone.',
    switchOn: 'Activer',
  },
  repeat: {
    label: 'Répétition',
    none: 'Une seule fois',
    weekly: 'Chaque semaine',
    monthly: 'Chaque mois',
  },
  when: {
    daysOverdue: { one: '%{count} jour de retard', other: '%{count} jours de retard' },
    since: 'en retard depuis %{time}',
    today: 'aujourd’hui, %{time}',
    tomorrow: 'demain, %{time}',
  },
  target: {
    wholeApiary: 'Tout le rucher',
    noMatch: 'Aucune ruche ni aucun rucher ne porte ce nom.',
  },
  tick: 'Terminée : %{title}',
  done: 'Terminée · %{when}',
  noPass: 'Aucun passage noté · %{when}',
  undoPass: {
    title: 'Supprimer ce passage ?',
    message: 'Il disparaît de l’historique de ses ruches et du registre, et sa tâche est rouverte.',
  },
  completed: 'Tâche « %{title} » terminée',
  inDays: { one: 'Demain', other: 'Dans %{count} jours' },
  common: {
    cells: 'Chercher les cellules',
    eggs: 'Vérifier la ponte',
    feed: 'Nourrir',
    super: 'Poser une hausse',
    mites: 'Compter les varroas',
    honey: 'Récolter le miel',
  },
}
