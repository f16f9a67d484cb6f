import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  broodBoxes: { one: '%{count} cámara de cría', other: '%{count} cámaras de cría' },
  supers: { one: '%{count} alza', other: '%{count} alzas' },
  noSupers: 'sin alzas',
  putOn: { one: '%{count} alza puesta', other: '%{count} alzas puestas' },
  takenOff: { one: '%{count} alza retirada', other: '%{count} alzas retiradas' },
}
