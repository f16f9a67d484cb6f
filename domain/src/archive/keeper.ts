import { pickBy } from 'es-toolkit/object/pickBy'
import { z } from 'zod'
import { preferences } from '../accounts/preferences'
import { UnreadableArchive } from './format'

const keeperDetails = preferences
  .pick({ keeperName: true, keeperAddress: true, keeperNumber: true })
  .partial()

/** What the medicine register prints of its keeper. */
export type KeeperDetails = z.output<typeof keeperDetails>

/** The details that are filled in `given`, and blank in `present`. */
export function filledDetails(given: KeeperDetails, present: KeeperDetails = {}): KeeperDetails {
  return pickBy(keeperDetails.parse(given), (value, name) => Boolean(value) && !present[name])
}

/** Takes the content of an archive's first JSON file. */
export function parseKeeper(json: unknown): KeeperDetails {
  const { data } = z.object({ keeper: keeperDetails.default({}) }).safeParse(json)
  if (!data) throw new UnreadableArchive('damaged')
  return data.keeper
}
