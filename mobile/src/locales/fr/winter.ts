import type { Phrases } from '../phrases'

export const winter: Phrases['winter'] = {
  title: 'Réserves d’hiver',
  short: 'Il manque %{weight}, environ %{feed}',
  syrup: '%{volume} de sirop 2:1',
  fondant: '%{weight} de candi',
  enough: 'L’objectif est atteint',
  fromFrames: {
    one: 'D’après %{count} cadre de réserves le %{date}, à %{each}.',
    other: 'D’après %{count} cadres de réserves le %{date}, à %{each} chacun.',
  },
  fromWeight:
    'D’après %{weight} le %{date}, moins %{empty} pour la ruche et %{bees} pour les abeilles et le couvain.',
  withSupers: 'Le contenu des hausses est compris.',
  fedSince: 'Le nourrissement depuis ajoute %{weight}.',
  notFedSince: 'Pas de nourrissement depuis.',
  leftOut: 'Non compté : %{kinds}.',
  unnamedFeed: 'aliment non précisé',
  lack: {
    nothingRecent: 'Inconnues : ni comptage des réserves ni pesée depuis %{days} jours.',
    takenSince:
      'Inconnues depuis la récolte, la division ou le retrait d’une hausse. Recomptez ou repesez.',
    emptyKg: 'Pour partir de son poids, il manque celui de la ruche vide.',
    frameKg: 'Pour partir de ses cadres, il manque le contenu d’un cadre plein.',
    belowEmpty: 'Inconnues : elle pèse moins que la ruche vide. Vérifiez les deux valeurs.',
  },
  tally: {
    short: { one: '%{count} ruche en manque', other: '%{count} ruches en manque' },
    enough: '%{count} à l’objectif',
    unknown: '%{count} sans données',
  },
  guidance: 'Ce sont des estimations indicatives, plutôt basses.',
  yardTarget: 'Objectif : %{weight} par ruche',
  feed: { one: 'Nourrir %{count} ruche', other: 'Nourrir %{count} ruches' },
  weigh: {
    title: 'Peser le rucher',
    save: { one: 'Enregistrer %{count} pesée', other: 'Enregistrer %{count} pesées' },
    saved: { one: '%{count} pesée enregistrée', other: '%{count} pesées enregistrées' },
    emptyHint:
      'Avec ses cadres vides, sans abeilles. Il est retenu pour chaque ruche pesée de ce type qui n’en a pas encore.',
  },
  form: {
    when: 'Quand',
    weightNow: 'Poids actuel',
    thisHive: 'Valeurs de cette ruche',
    empty: 'Poids à vide',
    emptyHint: 'avec ses cadres vides',
    frame: 'Réserves d’un cadre plein',
    usually: '%{weight} par défaut',
    target: 'Son propre objectif',
    targetHint: 'celui du rucher par défaut',
  },
  delete: {
    action: 'Supprimer la pesée',
    title: 'Supprimer cette pesée ?',
    message: 'Les réserves de la ruche sont recalculées sans elle.',
  },
  rest: {
    title: 'Passer en hivernage ?',
    detail: { one: 'Pour %{count} rucher', other: 'Pour %{count} ruchers à la fois' },
    explanation:
      'Jusqu’au dernier jour, aucune visite n’est attendue et l’absence d’œufs ne donne pas d’alerte.',
    lastDay: 'Dernier jour d’hivernage',
    past: 'Ce jour est passé',
    start: 'Commencer l’hivernage',
    decline: 'Pas cet hiver',
  },
  about: 'Environ %{weight} · objectif %{target}',
  enoughWithSupers: 'À l’objectif avec ses hausses. Repesez-la sans elles.',
}
