import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  take: {
    title: 'Retirer du miel',
    weighLater: 'Pas encore de poids ? Peser plus tard',
    supers: 'Hausses',
    frames: 'Cadres seuls',
    when: 'Quand',
    nothing: 'Indiquez des hausses ou des cadres',
    how: 'Le poids n’est pas nécessaire. Après l’extraction, créez un lot dans le cahier de miellerie.',
    fromEach: 'De chaque ruche',
    openLot: 'Ouvrir le lot',
    makeLot: 'Créer un lot',
    delete: {
      action: 'Supprimer la fiche',
      title: 'Supprimer cette fiche ?',
      message: 'C’est irréversible.',
      inLot: 'Le lot garde son poids, alors réparti sur le reste du lot. C’est irréversible.',
    },
  },
  book: {
    newLot: 'Nouveau lot',
    waiting: {
      one: 'Le miel de %{count} ruche reste à peser.',
      other: 'Le miel de %{count} ruches reste à peser.',
    },
    inLots: 'En lots',
    empty: {
      title: 'Pas encore de miel',
      message:
        'Notez une récolte sur une ruche. Vous pourrez ensuite réunir des récoltes en un lot.',
      action: 'Choisir une ruche',
    },
  },
  lot: {
    edit: 'Modifier le lot',
    members: 'Miel de ce lot',
    noneChosen: 'Aucun choix',
    chooseNone: 'Tout décocher',
    someChosen: { one: '%{count} choisie', other: '%{count} choisies' },
    noMatch: 'Aucune ruche ni aucun rucher de ce nom n’a de miel à ajouter.',
    showHives: 'Afficher les ruches de %{apiary}',
    hideHives: 'Masquer les ruches de %{apiary}',
    noneLoose: 'Tout votre miel est déjà dans un lot. Notez d’abord une récolte.',
    chooseHoney: 'Choisissez le miel entré dans ce lot',
    number: 'Numéro de lot',
    numberTaken: 'Un autre lot porte ce numéro',
    weight: 'Poids',
    weightHint: 'de tout le lot',
    harvestsWeighed: 'Ses récoltes pesaient %{amount}.',
    giveToOthers: 'Donner cette part aux autres ruches',
    framesPerSuper: 'Cadres par hausse',
    extractedOn: 'Extrait le',
    beforeTake: 'Une partie du miel a été retirée après ce jour',
    variety: 'Variété',
    water: 'Teneur en eau',
    bestBefore: 'À consommer de préférence avant',
    inTwoYears: 'Deux ans après l’extraction',
    beforeExtraction: 'Cette date précède l’extraction',
    sources: 'Provenance',
    estimates:
      '≈ signale une estimation : la part du poids qui revient à une ruche, selon ce qu’elle a donné.',
    treatments: 'Traitements des douze mois précédents',
    noTreatments: 'Aucun n’est noté pour ces ruches.',
    delete: {
      action: 'Supprimer le lot',
      title: 'Supprimer le lot %{number} ?',
      message:
        'Son poids est aussi supprimé. Les ruches gardent leurs fiches, qui peuvent aller dans un autre lot.',
    },
  },
  warning: {
    withdrawal: 'Retiré pendant un traitement ou son temps d’attente : %{names}.',
    mayFerment: 'Un miel à plus de 18 % d’eau peut fermenter.',
    onlyHeather:
      'Ce miel peut fermenter et dépasse la limite européenne de 20 % d’eau. Seul le miel de callune peut atteindre 23 %.',
    tooWet:
      'Ce miel peut fermenter et dépasse même la limite européenne du miel de callune, soit 23 % d’eau.',
    empty:
      'Son miel a été supprimé ou se trouve dans un autre lot : son poids ne compte dans aucun total. Choisissez de nouveau son miel, ou supprimez le lot.',
    hiveDeleted:
      'Il contient du miel d’une ruche supprimée. Cette part ne compte dans aucun total, et les traitements de la ruche ne sont plus connus.',
    tooLight:
      'Le lot ne pèse pas plus que ses récoltes déjà pesées : il ne reste rien pour les autres ruches.',
    takenLater: 'Une partie du miel est datée d’après l’extraction.',
    numberTaken:
      'Un autre lot porte ce numéro. S’il s’agit de la même extraction, supprimez-en un.',
  },
}
