import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  quoted: '« %{text} »',
  times: { one: '%{date}', other: '%{count} fois, la dernière le %{date}' },
  moreNames: '%{names} et %{count} de plus',
  moreLines: 'Et %{count} de plus. Nommez un rucher pour voir la suite.',
  period: {
    any: 'au total',
    from: 'depuis le %{from}',
    to: 'jusqu’au %{to}',
    on: 'le %{from}',
    between: 'du %{from} au %{to}',
  },
  basis: {
    lookedUp: 'Consulté : %{what} · %{where} · fiches depuis le %{date}.',
    everywhere: 'toutes les ruches',
    leftOut: {
      one: '%{count} fiche a été écartée, faute de place. Nommez une ruche ou un rucher pour remonter plus loin.',
      other:
        '%{count} fiches ont été écartées, faute de place. Nommez une ruche ou un rucher pour remonter plus loin.',
    },
    nothing: 'Rien n’a été consulté.',
    given: '%{given} fiches sur %{count}, les plus récentes d’abord',
    byModel: 'Un modèle de langage a écrit ceci : vérifiez les fiches citées.',
  },
  source: {
    inspections: 'visites',
    overview: 'repères, reines, visites et tâches',
    tasks: 'tâches à faire',
    counts: 'comptages varroa',
    treatments: 'traitements',
    harvests: 'récoltes',
    feedings: 'nourrissements',
    queens: 'reines actuelles',
    weights: 'balances et visites avec pesée',
    notes: 'notes, signes sanitaires et produits',
  },
  decline: {
    unclear:
      'Je ne suis pas sûr de comprendre, et n’ai donc aucune fiche correspondante. Essayez l’une de ces questions :',
    noRecord: 'Je n’ai trouvé aucune fiche correspondante.',
    unknownName:
      'Je n’ai trouvé ni ruche ni rucher du nom de « %{name} », donc aucune fiche correspondante.',
    dose: 'Je ne donne aucune dose. Suivez la notice du produit ou demandez à votre vétérinaire. Ce que vous avez déjà donné figure dans l’historique de la ruche.',
    advice:
      'Je rapporte seulement le contenu de votre journal, sans donner de conseil. Essayez l’une de ces questions :',
  },
  gap: {
    earlier: 'Les fiches antérieures au %{date} n’ont pas été consultées.',
    queenNotChecked: 'Hors décompte, car la reine n’a pas été cherchée à chaque fois : %{names}.',
    tooFewInspections: 'Trop peu de visites depuis le %{date} pour le dire : %{names}.',
    swarmNotChecked: 'Signes d’essaimage non vérifiés : %{names}.',
    noInspection: 'Aucune visite depuis le %{date} : %{names}.',
    noCount: 'Aucun comptage depuis le %{date} : %{names}.',
    noQueen: 'Aucune reine actuelle trouvée : %{names}.',
    notWeighed: 'Pas deux pesées à comparer : %{names}.',
  },
  queenNotSeen: {
    ask: 'Dans quelles ruches la reine n’a-t-elle pas été vue aux deux dernières visites ?',
    heading: {
      one: 'Reine non vue à la dernière visite :',
      other: 'Reine non vue aux %{count} dernières visites :',
    },
    none: {
      one: 'Aucune fiche correspondante : je n’ai trouvé aucune ruche avec « reine non vue » à sa dernière visite.',
      other:
        'Aucune fiche correspondante : je n’ai trouvé aucune ruche avec « reine non vue » à chacune de ses %{count} dernières visites.',
    },
  },
  lastVisit: {
    ask: 'Que s’est-il passé à la dernière visite ?',
    heading: 'La dernière visite :',
    none: 'Je n’ai trouvé aucune visite.',
    blank: 'rien n’a été noté',
  },
  swarmSigns: {
    ask: 'Quelles ruches montrent des signes d’essaimage ?',
    heading: 'Signes d’essaimage à la dernière visite :',
    none: 'Je n’ai trouvé aucun signe d’essaimage noté à la dernière visite.',
  },
  attention: {
    ask: 'Quelles ruches sont à surveiller ?',
    heading: 'À surveiller :',
    none: 'Je n’ai rien trouvé à surveiller.',
    lastInspected: '%{reason} (visitée le %{date})',
  },
  queenless: {
    heading: 'Colonies orphelines :',
    none: 'Je n’ai trouvé aucune ruche notée orpheline.',
  },
  inspectionDue: {
    heading: 'Visite à faire, après plus de %{count} jours :',
    none: 'Je n’ai trouvé aucune ruche à visiter.',
  },
  tasksDue: {
    ask: 'Quelles tâches sont à faire cette semaine ?',
    heading: 'Tâches à faire %{period} :',
    none: 'Je n’ai trouvé aucune tâche à faire %{period}.',
    late: 'en retard',
  },
  tasksOverdue: { heading: 'Tâches en retard :', none: 'Je n’ai trouvé aucune tâche en retard.' },
  miteLoad: {
    ask: 'Quelle est la pression varroa ?',
    heading: 'Les derniers comptages, du plus fort au plus faible :',
    none: 'Je n’ai trouvé aucun comptage varroa.',
  },
  highMites: {
    heading: 'Dernier comptage élevé ou au-dessus du seuil du mois :',
    none: 'Je n’ai trouvé aucune ruche dont le dernier comptage est fort.',
  },
  treatments: {
    passes: 'passages faits : %{given} sur %{passes}',
    heading: 'Traitements commencés %{period} :',
    none: 'Je n’ai trouvé aucun traitement commencé %{period}.',
  },
  withdrawal: {
    ask: 'Quelles ruches sont en traitement ou en délai d’attente ?',
    heading: 'En traitement ou en délai d’attente aujourd’hui :',
    none: 'Je n’ai trouvé ni traitement ni délai d’attente en cours aujourd’hui.',
    through: 'délai d’attente jusqu’au %{date} inclus',
    notRecorded: 'délai d’attente non renseigné',
  },
  harvest: {
    ask: 'Combien de miel ai-je récolté ces 12 derniers mois ?',
    heading: '%{weight} de miel récolté %{period} :',
    none: 'Je n’ai trouvé aucune récolte %{period}.',
  },
  feed: {
    ask: 'Combien ai-je nourri ces 12 derniers mois ?',
    heading: '%{weight} de nourriture, tous types confondus, %{period} :',
    none: 'Je n’ai trouvé aucun nourrissement %{period}.',
  },
  queenAges: {
    ask: 'Quelles reines sont les plus âgées ?',
    heading: 'Reines actuelles, la plus âgée d’abord :',
    none: 'Je n’ai trouvé aucune fiche de reine.',
    year: 'reine de %{year}',
  },
  weightChange: {
    ask: 'Comment le poids a-t-il évolué ces 30 derniers jours ?',
    heading: 'Évolution du poids %{period} :',
    none: 'Je n’ai pas trouvé deux pesées à comparer %{period}.',
    scale: 'sur la balance, hors sauts brusques',
    byHand: 'entre deux visites',
  },
  weightGain: {
    heading: 'Prise de poids %{period}, la plus forte d’abord :',
    none: 'Je n’ai trouvé aucune prise de poids %{period}.',
  },
  weightLoss: {
    heading: 'Perte de poids %{period}, la plus forte d’abord :',
    none: 'Je n’ai trouvé aucune perte de poids %{period}.',
  },
  notes: {
    heading: 'Notes contenant %{sought} :',
    none: 'Aucune fiche correspondante : je n’ai trouvé aucune note contenant %{sought}.',
  },
}
