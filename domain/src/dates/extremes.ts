import { compact } from 'es-toolkit/array/compact'

// Days and instants sort as text does. Those that are missing are passed over.
type Dates = (string | null | undefined)[]

export function earliestOf(dates: Dates): string | undefined {
  return compact(dates).sort()[0]
}

export function latestOf(dates: Dates): string | undefined {
  return compact(dates).sort().at(-1)
}
