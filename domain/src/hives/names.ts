/** Two names are the same when their keys are: ` h1` is `H1`. */
export function nameKey(name: string): string {
  return name.trim().normalize().toLowerCase()
}

export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b)
}

function countingKey(name: string): string {
  return nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'))
}

/** Sorts as people count: H1, H2, H10. Hermes cannot be relied on for numeric collation. */
export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return items
    .map((item) => ({ item, key: countingKey(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item)
}

/** Counts on from a name: H1, H2, H3, or 08, 09, 10. A name with no number starts at 1. */
export function numberedNames(first: string, count: number): string[] {
  if (count === 1) return [first]
  const [, stem = `${first} `, digits = '1'] = /^(.*?)(\d{1,9})$/.exec(first) ?? []
  return Array.from(
    { length: count },
    (_name, index) => stem + String(Number(digits) + index).padStart(digits.length, '0'),
  )
}

/** Fewer names are as quickly read one by one. */
const LEAST_IN_RANGE = 4

/** One name, or a range such as "H1–H25". */
export interface NameRange {
  text: string
  count: number
}

function countsOnFrom(earlier: string, name: string): boolean {
  return /\d$/.test(earlier) && numberedNames(earlier, 2)[1] === name
}

/** The names in order. Those that count on with no gap become a range. */
export function nameRanges(named: { name: string }[]): NameRange[] {
  const runs: string[][] = []
  for (const { name } of sortByName(named)) {
    const run = runs.at(-1)
    if (run && countsOnFrom(run.at(-1) ?? '', name)) run.push(name)
    else runs.push([name])
  }
  return runs.flatMap((run) =>
    run.length < LEAST_IN_RANGE
      ? run.map((text) => ({ text, count: 1 }))
      : { text: `${run[0]}–${run.at(-1)}`, count: run.length },
  )
}

/** "H1–H25, H27". */
export function listNames(named: { name: string }[]): string {
  return nameRanges(named)
    .map(({ text }) => text)
    .join(', ')
}

/** The first name that counts on from this one and is not taken: H10 after H4, or Borage 2. */
export function nextFreeName(name: string, taken: string[]): string {
  const keys = new Set(taken.map(nameKey))
  const following = numberedNames(name, taken.length + 2).slice(1)
  return following.find((one) => !keys.has(nameKey(one))) ?? name
}

/** Every word must occur, so that "h1 north" tells one H1 from the others. */
export function searchByName<T>(items: T[], search: string, nameOf: (item: T) => string): T[] {
  const words = nameKey(search).split(/\s+/)
  return items.filter((item) => words.every((word) => nameKey(nameOf(item)).includes(word)))
}
