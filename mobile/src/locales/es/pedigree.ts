import type { Phrases } from '../phrases'

export const pedigree: Phrases['pedigree'] = {
  title: 'Cría',
  detail: 'Criador, línea, madre, ala',
  breeder: 'Criador',
  breedingLine: 'Línea',
  motherName: 'Madre',
  clipped: 'Ala recortada',
  chooseMother: 'Elegir una reina propia',
  openMother: 'Abrir la ficha de la madre',
  noMatch: 'Ninguna reina coincide.',
}
