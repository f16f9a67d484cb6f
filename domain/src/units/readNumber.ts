import { uniq } from 'es-toolkit/array/uniq'

export type DecimalMark = 'point' | 'comma'

const WITH_DECIMAL_POINT = /^[-+]?(?=\.?\d)([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[-+]?\d+)?$/i

/** What a number means with each decimal mark that it can be read with. */
export function readByMark(digits: string): Partial<Record<DecimalMark, number>> {
  const point = digits.replace('−', '-')
  const comma = point.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))
  return Object.fromEntries(
    Object.entries({ point, comma })
      .filter(([, spelled]) => WITH_DECIMAL_POINT.test(spelled))
      .map(([mark, spelled]) => [mark, Number(spelled.replace(/[,\s'’]/g, ''))]),
  )
}

/**
 * What a keeper can have meant, with their language's reading first. A phone's keypad may have
 * only the other mark, so "2,5" is 2.5 in English too, and "1,200" may be 1.2.
 */
export function readNumber(typed: string, ownMark: DecimalMark): number[] {
  const { point, comma } = readByMark(typed.trim())
  const [own, other] = ownMark === 'point' ? [point, comma] : [comma, point]
  const hasOwnMark = typed.includes(ownMark === 'point' ? '.' : ',')
  return uniq(hasOwnMark ? [own ?? other] : [own, other]).filter((one) => one !== undefined)
}
