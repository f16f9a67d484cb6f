/**
 * Text that a spreadsheet would run is written behind an apostrophe. Text that has such an
 * apostrophe already gets another, so that taking one off always gives back what was typed.
 */
const LOOKS_LIKE_FORMULA = /^'*[=+\-@＝＋－＠]/

export function guardFormula(text: string): string {
  return LOOKS_LIKE_FORMULA.test(text) ? `'${text}` : text
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && LOOKS_LIKE_FORMULA.test(text) ? text.slice(1) : text
}
