import { memoize } from 'es-toolkit/function/memoize'

export interface Cell {
  line: number
  text: string
}

/** What a text means under each convention that can read it, such as day first or month first. */
export type Readings<Value> = Record<string, Value>

/** A cell that the rest of its file does not settle. */
export type Doubt<Value> = Cell & { readings: Readings<Value> }

export interface Settled<Value> {
  /** Undefined for a text that cannot be read. */
  read(text: string): Value | undefined
  doubt?: Doubt<Value>
}

/** Lets a file's clear cells settle the others: 14/05/2026 shows that 01/02/2026 is in February. */
export function settle<Value>(
  cells: Cell[],
  readingsOf: (text: string) => Readings<Value>,
  chosen?: string,
): Settled<Value> {
  const entriesOf = memoize((text: string) => Object.entries(readingsOf(text)))
  const [first = [], ...others] = [...new Set(cells.map(({ text }) => text))]
    .map((text) => entriesOf(text).map(([convention]) => convention))
    .filter((conventions) => conventions.length > 0)
  const fitAll = first.filter((convention) => others.every((fit) => fit.includes(convention)))

  const possible = memoize((text: string) =>
    entriesOf(text).filter(([convention]) => fitAll.length === 0 || fitAll.includes(convention)),
  )
  const unclear = cells.find(({ text }) => {
    const readings = possible(text)
    return readings.some(([, value]) => value !== readings[0]?.[1])
  })

  if (!unclear) return { read: (text) => possible(text)[0]?.[1] }
  return {
    read: (text) => possible(text).find(([convention]) => convention === chosen)?.[1],
    doubt: { ...unclear, readings: Object.fromEntries(possible(unclear.text)) },
  }
}
