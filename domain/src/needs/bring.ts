import { THINGS_TO_BRING, type Inspection, type ThingToBring } from '../records'

/** A hive's last inspection, and when it last got a super, a feed or a split. */
export interface Wishes extends Pick<Inspection, 'at' | 'bring'> {
  broughtAt: Partial<Record<ThingToBring, string | null>>
}

/** Each thing that is still wanted, with the hives that it is for. */
export function packingList<H extends Wishes>(hives: H[]): { thing: ThingToBring; hives: H[] }[] {
  return THINGS_TO_BRING.map((thing) => ({
    thing,
    hives: hives.filter(
      ({ at, bring, broughtAt }) => bring.includes(thing) && (broughtAt[thing] ?? '') <= at,
    ),
  })).filter((line) => line.hives.length > 0)
}
