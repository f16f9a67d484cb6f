const DOSE_WORD = /^(dose[sr]?|dosages?|dosing|dosis|dosier\w+|dosifi\w+|posologi[ae])$/
const MEASURE =
  /\d\s*(%|(ml|cc|mg|g|oz|gram\w*|millilit\w+|mililitros?|strips?|streifen|lanières?|tiras?)(?!\p{L}))/iu

export function asksForDose(words: string[]): boolean {
  return words.some((word) => DOSE_WORD.test(word))
}

/** Weights of hives, honey and feed are in kg or lb, so a smaller measure is taken for a dose. */
export function statesDose(text: string): boolean {
  return MEASURE.test(text)
}
