import type { Inspection } from '../records'

export type Suspicion = Pick<Inspection, 'id' | 'at'>

/** Neither time nor a later inspection lifts it, since only an inspector or a test can. */
export function isOpenSuspicion(
  found: Pick<Inspection, 'healthSigns' | 'foulbroodClearedOn'>,
): boolean {
  return found.healthSigns.includes('suspectedFoulbrood') && found.foulbroodClearedOn === null
}
