import type { Phrases } from '../phrases'

export const pedigree: Phrases['pedigree'] = {
  title: 'Zucht',
  detail: 'Züchter, Linie, Mutter, Flügel',
  breeder: 'Züchter',
  breedingLine: 'Linie',
  motherName: 'Mutter',
  clipped: 'Flügel gestutzt',
  chooseMother: 'Eigene Königin wählen',
  openMother: 'Mutter öffnen',
  noMatch: 'Keine Königin passt dazu.',
}
