import type { Phrases } from '../phrases'

export const mites: Phrases['mites'] = {
  title: 'Varroas',
  empty:
    'Aucun comptage depuis un an. Comptez ce qui tombe sur le lange en quelques jours, ou lavez un échantillon d’abeilles.',
  guidance:
    'Les seuils sont indicatifs, pour les climats tempérés. Vous pouvez les désactiver dans les réglages.',
  add: {
    varroaCount: 'Compter les varroas',
    miteWash: 'Noter un échantillon',
  },
  type: {
    varroaCount: 'Langes',
    miteWash: 'Échantillons',
  },
  chart: {
    varroaCount: 'Varroas par jour',
    miteWash: 'Varroas pour 100 abeilles',
    treated: 'Chute due au traitement',
    limit: 'Seuil du mois',
  },
  wash: {
    mites: 'Varroas trouvés',
    bees: 'Abeilles',
    beesHint: '30 g font 300, et 50 g font 500',
    method: 'Méthode',
    when: 'Quand',
  },
  delete: {
    action: 'Supprimer l’échantillon',
    title: 'Supprimer cet échantillon ?',
    message: 'Cette action est définitive.',
  },
  list: {
    title: 'Échantillons',
    hint: 'Laissez vide une ruche sans échantillon.',
    save: {
      one: 'Enregistrer %{count} échantillon',
      other: 'Enregistrer %{count} échantillons',
    },
    saved: {
      one: '%{count} échantillon enregistré',
      other: '%{count} échantillons enregistrés',
    },
  },
  course: {
    once: '%{product}, %{from}',
    between: '%{product}, du %{from} au %{to}',
    nextPass: 'Passage %{pass} sur %{passes}, prévu le %{date}',
    recordPass: 'Noter le passage',
    noRecount: 'Aucun comptage n’en montre l’effet',
    recountFrom: 'Recomptez à partir du %{date}',
    recountNow: 'A-t-il agi ? Un nouveau comptage le dira.',
    recount: 'Recompter',
  },
  yard: {
    share: '%{count} sur %{total}',
    counted: 'comptées',
    treated: 'traitées',
    tooHigh: 'à traiter',
    notCounted: 'Aucun comptage en %{count} jours',
    treat: 'Traiter',
    treatSome: {
      one: 'Traiter %{count} ruche',
      other: 'Traiter %{count} ruches',
    },
  },
}
