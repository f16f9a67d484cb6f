import type { Phrases } from '../phrases'

export const passes: Phrases['passes'] = {
  lastGiven: 'Le passage %{pass} a eu lieu %{when}',
  gap: 'Le passage %{pass} n’a pas été noté.',
  when: 'Quand',
  beforeLastPass: 'C’est avant le dernier passage',
  record: {
    one: 'Noter pour %{count} ruche',
    other: 'Noter pour %{count} ruches',
  },
  recorded: {
    one: 'Passage noté pour %{count} ruche',
    other: 'Passage noté pour %{count} ruches',
  },
  notGiven: 'Il n’aura pas lieu ?',
  skip: {
    action: 'Sauter ce passage',
    title: 'Sauter ce passage ?',
    message:
      'Sa tâche est close sans qu’un traitement soit noté. Les passages suivants gardent leur date.',
  },
  end: {
    action: 'Arrêter la série',
    title: 'Arrêter la série ici ?',
    message:
      'Ce passage et les suivants sont annulés. Le temps d’attente court alors depuis le dernier passage fait.',
  },
  closed: {
    title: 'Aucun passage à noter',
    message: 'Il a été noté ou sauté, ou plus aucune de ses ruches n’est ici.',
  },
}
