import type { Phrases } from '../phrases'

export const exporting: Phrases['exporting'] = {
  title: 'Tout exporter',
  intro:
    'Tout votre journal tient dans un fichier zip, à garder où vous voulez. Aucun réseau n’est nécessaire.',
  sheets: { title: 'Tableaux', detail: 'Un fichier CSV par type de fiche' },
  backup: {
    title: 'Une copie de sauvegarde',
    detail: 'Importez le zip pour retrouver ce qui a été supprimé ou remplir un nouveau compte',
  },
  withPhotos: { title: 'Inclure les photos', detail: 'Le fichier sera bien plus gros' },
  export: 'Exporter et partager',
  packing: 'Préparation de l’archive…',
  records: { one: '%{count} fiche', other: '%{count} fiches' },
  photos: { one: '%{count} photo', other: '%{count} photos' },
  done: 'L’archive contient %{records} et %{photos}.',
  missing:
    'Ces fiches ont des photos absentes de ce téléphone. Ouvrez-les avec du réseau, puis exportez de nouveau.',
  leftOut: { one: '%{count} photo non incluse', other: '%{count} photos non incluses' },
}
