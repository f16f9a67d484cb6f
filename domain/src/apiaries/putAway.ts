import type { Apiary } from '../records'

/** Bees bring an apiary back by themselves, so no living colony is ever out of sight. */
export function isPutAway(apiary: Pick<Apiary, 'putAway'>, livingColonies: number): boolean {
  return apiary.putAway === true && livingColonies === 0
}
