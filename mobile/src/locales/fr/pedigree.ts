import type { Phrases } from '../phrases'

export const pedigree: Phrases['pedigree'] = {
  title: 'Élevage',
  detail: 'Éleveur, lignée, mère, clippage',
  breeder: 'Éleveur',
  breedingLine: 'Lignée',
  motherName: 'Mère',
  clipped: 'Aile clippée',
  chooseMother: 'Choisir une de vos reines',
  openMother: 'Ouvrir la fiche de sa mère',
  noMatch: 'Aucune reine ne correspond.',
}
