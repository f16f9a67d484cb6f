import { parse, v7 } from 'uuid'

/** A UUID of version 7 starts with its time, so any phone can tell when an import was made. */
export function newImportId(now: string, randomId: string): string {
  return v7({ msecs: Date.parse(now), random: parse(randomId) })
}

export function timeOfImport(importId: string): string {
  return new Date(parseInt(importId.slice(0, 13).replace('-', ''), 16)).toISOString()
}
