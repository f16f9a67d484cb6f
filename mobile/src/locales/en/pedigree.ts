export const pedigree = {
  title: 'Breeding',
  detail: 'Breeder, line, mother, clipped',
  breeder: 'Breeder',
  breedingLine: 'Line',
  motherName: 'Mother',
  clipped: 'Wing clipped',
  chooseMother: 'Choose one of your queens',
  openMother: 'Open her mother',
  noMatch: 'No queen matches.',
}
