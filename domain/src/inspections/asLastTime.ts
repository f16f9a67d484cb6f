import type { Inspection } from '../records'

/** What changes slowly. Queen, eggs and swarm signs are always looked for afresh. */
const CARRIED_OVER = [
  'broodPattern',
  'framesOfBees',
  'framesOfBrood',
  'framesOfStores',
  'temperament',
] as const

type CarriedOver = Partial<Pick<Inspection, (typeof CARRIED_OVER)[number]>>

export function asLastTime(last: Inspection): CarriedOver {
  const checked = CARRIED_OVER.filter((name) => last[name] !== null)
  return Object.fromEntries(checked.map((name) => [name, last[name]]))
}
