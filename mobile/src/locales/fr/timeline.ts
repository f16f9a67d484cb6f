import type { Phrases } from '../phrases'

export const timeline: Phrases['timeline'] = {
  show: 'Afficher',
  filter: {
    all: 'Tout',
    inspection: 'Visites',
    treatment: 'Traitements',
    feeding: 'Nourrissements',
    harvest: 'Récoltes',
    note: 'Notes',
    colonyChange: 'Changements',
    varroaCount: 'Comptages varroa',
    queen: 'Reines',
    boxChange: 'Hausses et corps',
    weighing: 'Pesées',
  },
  filterTitle: 'Filtrer l’historique',
  older: 'Afficher les plus anciens',
  empty: {
    title: 'Rien pour l’instant',
    message: 'Ajoutez une visite pour commencer l’histoire de cette colonie.',
  },
  none: {
    title: 'Rien de ce type',
    message: 'Cette ruche n’a aucune fiche de ce type.',
    action: 'Tout afficher',
  },
  until: 'jusqu’au %{date}',
  withdrawalEnds: 'attente jusqu’au %{date}',
  harvest: { one: '%{weight} sur %{count} cadre', other: '%{weight} sur %{count} cadres' },
  unfitHarvest: 'Pendant traitement ou attente',
  mites: { one: '%{count} varroa', other: '%{count} varroas' },
  drop: { one: '%{mites} en %{count} jour', other: '%{mites} en %{count} jours' },
  wash: {
    one: '%{mites} sur %{count} abeille',
    other: '%{mites} sur %{count} abeilles',
  },
  queen: {
    arrival: 'Nouvelle reine',
    end: 'Fin de la reine',
    number: 'n° %{number}',
    moved: 'Partie dans une autre ruche',
  },
  earlierColony: 'Colonie précédente',
}
