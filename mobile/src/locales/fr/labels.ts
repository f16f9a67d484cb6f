import type { Phrases } from '../phrases'

export const labels: Phrases['labels'] = {
  title: 'Étiquettes de ruche',
  about:
    'Scannez une étiquette pour ouvrir sa ruche. Elle reste valable si la ruche est renommée ou déplacée. Douze tiennent sur une page ; plastifiez-les contre les intempéries.',
  paper: 'Papier',
  blankBacks:
    'Une page sur deux reste blanche, pour qu’aucune étiquette ne soit imprimée au dos d’une autre.',
  print: { one: 'Imprimer %{count} étiquette', other: 'Imprimer %{count} étiquettes' },
  scan: 'Scanner une étiquette',
  aim: 'Visez l’étiquette d’une ruche.',
  foreign: 'Ce n’est pas une étiquette Broodbook.',
  unknown:
    'La ruche de cette étiquette n’est pas dans votre carnet. Elle est peut-être supprimée ou pas encore synchronisée.',
  denied:
    'L’appareil photo n’est pas autorisé. Autorisez-le dans les réglages du téléphone pour scanner les étiquettes.',
}
