import type { Phrases } from '../phrases'

export const exporting: Phrases['exporting'] = {
  title: 'Tout exporter',
  intro:
    'Tout votre carnet tient dans un fichier zip, à garder où vous voulez. Aucun réseau n’est nécessaire.',
  sheets: {
    title: 'Tableaux',
    detail: 'Un fichier CSV par type de fiche, et un pour les mesures de vos balances',
  },
  backup: {
    title: 'Une copie de sauvegarde',
    detail: 'Importez le zip pour retrouver ce qui a été supprimé ou remplir un nouveau compte',
  },
  withPhotos: {
    title: 'Inclure les photos',
    detail: 'Le fichier sera bien plus gros. Celles d’autres téléphones demandent du réseau',
  },
  export: 'Exporter et partager',
  fetching: 'Réception des photos…',
  skip: 'Passer',
  packing: 'Préparation de l’archive…',
  records: { one: '%{count} fiche', other: '%{count} fiches' },
  photos: { one: '%{count} photo', other: '%{count} photos' },
  done: 'L’archive contient %{records} et %{photos}.',
  missing:
    'Des photos de ces fiches n’ont pas pu être téléchargées. Synchronisez le téléphone qui les a prises, puis exportez de nouveau avec du réseau.',
  leftOut: { one: '%{count} photo non incluse', other: '%{count} photos non incluses' },
}
