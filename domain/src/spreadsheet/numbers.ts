import type { Readings } from './conventions'

const WITH_DECIMAL_POINT = /^[-+]?(?=\.?\d)([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[-+]?\d+)?$/i

/** "48.2 kg" is the amount "48.2" with the word "kg", and "4/5" is "4" with "/5". */
export function splitAmount(text: string): { amount: string; word?: string } {
  const [, amount = text, word] = /^(.*\d)\s*([a-z]+\.?|\/5)$/.exec(text.toLowerCase()) ?? []
  return { amount, word }
}

export function numberReadings(text: string): Readings<number> {
  const point = splitAmount(text).amount.replace('−', '-')
  const comma = point.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))
  return Object.fromEntries(
    Object.entries({ point, comma })
      .filter(([, spelled]) => WITH_DECIMAL_POINT.test(spelled))
      .map(([mark, spelled]) => [mark, Number(spelled.replace(/[,\s'’]/g, ''))]),
  )
}
