import type { Phrases } from '../phrases'

export const partial: Phrases['partial'] = {
  unfetched: {
    line: 'Une partie de votre carnet n’est pas encore sur ce téléphone.',
    title: 'Votre carnet n’est pas encore complet',
    message: 'Le reste arrive tout seul tant que Broodbook est ouvert et a du réseau.',
  },
  newer: {
    line: 'Mettez Broodbook à jour pour voir tout votre carnet.',
    title: 'Mettez Broodbook à jour',
    message:
      'Une version plus récente a écrit des fiches que celle-ci ne peut pas lire en entier. Elles sont conservées et apparaîtront après la mise à jour.',
  },
  caveat: 'Ceci ne couvre qu’une partie du carnet. Des fiches peuvent manquer.',
  archive:
    'Cette archive vient d’un téléphone qui n’avait qu’une partie du carnet. Des fiches peuvent y manquer.',
  newerSetting:
    'Mettez Broodbook à jour pour utiliser un réglage choisi dans une version plus récente. En attendant, ce téléphone utilise les réglages ci-dessous.',
  inFileName: 'incomplet',
  noImport:
    'Pour importer, tout votre carnet doit être sur ce téléphone, sinon des fiches pourraient être ajoutées en double.',
  locked:
    'Mettez Broodbook à jour pour modifier ou supprimer ceci. Une version plus récente y a écrit.',
  exportIntro:
    'Le fichier zip ne contiendra que la partie que ce téléphone peut afficher. Ce n’est pas une copie complète.',
  exportPart: 'Exporter cette partie',
}
