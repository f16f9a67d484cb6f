import { byHiveName, type Haul, type Traced } from '@broodbook/domain/honey'

/** With no portion, it is the heading of its haul. */
export interface SourceRow {
  key: string
  haul: Haul<Traced>
  portion?: Traced
}

export function sourceRows(hauls: Haul<Traced>[]): SourceRow[] {
  return hauls.flatMap((haul) => [
    { key: haul.key, haul },
    ...byHiveName(haul.portions).map((portion) => ({ key: portion.id, haul, portion })),
  ])
}
