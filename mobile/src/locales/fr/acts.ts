import type { Phrases } from '../phrases'

export const acts: Phrases['acts'] = {
  sameVisit: 'Lors de la même visite : %{parts}. Une nouvelle date déplace le tout.',
  onlyInspection:
    'Sa note et ses photos seront supprimées aussi. Le reste de la visite est conservé.',
  newLife:
    '%{name} garde son nom et son étiquette, et accueille une nouvelle colonie. Les observations, les reines, le repère et les tâches de l’ancienne ne sont pas repris.',
  scope: {
    label: 'Appliquer à',
    thisHive: 'Cette ruche',
    all: 'Les %{count} ruches',
  },
  undo: {
    title: 'Défaire cette opération ?',
    confirm: 'Défaire',
    all: 'Défaire pour les %{count}',
    visit: 'Défaire toute la visite',
    split: 'Défaire la division',
    merge: 'Défaire la réunion',
    requeen: 'Défaire le remérage',
    moved: 'Défaire le déplacement',
    died: 'Défaire la perte',
    sold: 'Défaire la vente',
    restocked: 'Défaire le repeuplement',
    renamed: 'Reprendre l’ancien nom',
  },
  obstacle: {
    title: 'Défaites d’abord l’entrée plus récente',
    message: 'Une entrée plus récente repose sur celle-ci.',
    open: 'L’ouvrir',
  },
  will: {
    live: '%{names} redevient une colonie vivante, avec ses tâches en cours.',
    mark: '%{names} reprend l’état « %{status} ».',
    reign: 'La reine de %{year} est de nouveau dans %{names}.',
    reignUntil: 'La reine de %{year} figure dans %{names} jusqu’au %{date}.',
    keepObservations: 'Les observations plus récentes restent, avec la reine qui revient.',
    moveBack: {
      one: '%{names} retourne au rucher %{apiary}.',
      other: '%{names} retournent au rucher %{apiary}.',
    },
    stand: { one: '%{names} reste où elle est.', other: '%{names} restent où elles sont.' },
    rename: '« %{names} » s’appelle de nouveau « %{name} ».',
    flag: {
      one: 'Le repère de %{names} redevient comme avant.',
      other: 'Les repères de %{names} redeviennent comme avant.',
    },
    dropEmptyWeight: 'Le poids à vide saisi pour %{names} est retiré.',
    deleteEntry: 'L’entrée « %{title} » du %{date} est retirée de %{names}.',
    deleteContent: 'Sa note et ses photos sont supprimées aussi.',
    leaveRegister:
      'Le traitement disparaît du registre des traitements, que la loi demande de garder cinq ans.',
    deleteApiary: 'Le rucher %{name} est supprimé.',
    deleteHive: {
      one: 'La ruche %{names} est supprimée.',
      other: 'Les ruches %{names} sont supprimées.',
    },
    deleteQueen: 'La fiche de la reine de %{year} dans %{names} est supprimée.',
    reopenTask: 'La tâche « %{title} » est rouverte.',
    deleteTask: 'La tâche « %{title} » est supprimée.',
    keepHive: {
      one: '%{names} reste, car elle a des entrées plus récentes.',
      other: '%{names} restent, car elles ont des entrées plus récentes.',
    },
    keepQueen:
      'La reine de %{year} reste dans %{names}, car elle a des observations plus récentes.',
    keepTask: 'La tâche « %{title} » reste là où elle a été faite.',
  },
}
