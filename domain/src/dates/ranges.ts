/** Both days are included. */
export interface DayRange {
  from: string
  to: string
}

/** An end that is left out is open. */
export function isWithin(day: string, { from = day, to = day }: Partial<DayRange>): boolean {
  return from <= day && day <= to
}

export function wholeYear(year: number): DayRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` }
}
