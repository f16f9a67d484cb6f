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
