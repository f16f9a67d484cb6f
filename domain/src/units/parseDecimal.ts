const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e-\d+)?$/

/** Reads a number as people type it, with a point or a comma. Anything else is NaN. */
export function parseDecimal(typed: string): number {
  const plain = typed.trim().replace(',', '.').replace('−', '-')
  return DECIMAL.test(plain) ? Number(plain) : NaN
}
