const LONGEST_QUOTE = 60

/** Cuts between characters, never inside an emoji, and marks the cut. */
export function shortened(text: string, length = LONGEST_QUOTE): string {
  const characters = [...text]
  return characters.length > length ? `${characters.slice(0, length).join('')}…` : text
}
