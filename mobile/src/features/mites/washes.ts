import {
  MAX_WASHED_MITES,
  miteWashFields,
  USUAL_WASHED_BEES,
  type Fields,
  type MiteWash,
} from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import { desc } from 'drizzle-orm'
import type { z } from 'zod'
import { editInAct, type Scope } from '@/core/data'
import { miteWashes, type Db, type Writer } from '@/core/journal'

/** The range of the field. Nearly every wash fits its grid, and needs no keyboard. */
export const MITES_FOUND = { max: MAX_WASHED_MITES, gridMax: 29, usualMax: USUAL_MAX.washedMites }

/** Enough to judge a wash by. */
export const sampleSchema = miteWashFields.pick({ mites: true, bees: true })

/** What the washes of a yard have in common. */
export const samplingSchema = miteWashFields.pick({
  at: true,
  washMethod: true,
  bees: true,
  note: true,
})

export type Sampling = z.output<typeof samplingSchema>

/** A keeper has one jar and one scoop, so a new wash starts as the last was done. */
export async function readUsualSampling(db: Db): Promise<Sampling> {
  const { washMethod, bees, at } = miteWashes
  const [last] = await db.select({ washMethod, bees }).from(miteWashes).orderBy(desc(at)).limit(1)
  return {
    at: new Date().toISOString(),
    washMethod: null,
    bees: USUAL_WASHED_BEES,
    note: '',
    ...last,
  }
}

/** The mites are the hive's own, whatever else is corrected for the whole yard. */
export async function editWash(
  writer: Writer,
  opened: MiteWash,
  { mites, ...sampling }: Sampling & Pick<Fields<'miteWash'>, 'mites'>,
  scope: Scope,
): Promise<void> {
  await writer.edit('miteWash', opened, { mites })
  await editInAct(writer, 'miteWash', opened, sampling, scope)
}
