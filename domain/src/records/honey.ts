import { unionBy } from 'es-toolkit/array/unionBy'
import { z } from 'zod'
import { MAX_SUPERS } from './boxChange'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import { day, id, instant, line, link, list, madeBy, name, note, optional } from './fields'

export const MAX_FRAMES_PER_SUPER = 20
const MAX_DELETED_HIVES = 5000

/** What a take and a weighed harvest both hold. */
export const fromHive = {
  frames: optional(ofKind('frames', z.int().min(0).max(500))),
  /** The record names its lot, and not the other way round, so that it can never be in two. */
  lotId: optional(link),
}

/** Honey that was taken off a hive and not weighed. */
export const honeyTakeFields = z.object({
  hiveId: link,
  at: instant,
  /** They come off the hive's count of supers. Its `frames` are any that were taken besides. */
  supersTaken: optional(z.int().min(0).max(MAX_SUPERS)),
  ...fromHive,
  note,
  ...madeBy,
})

export const honeyTakeDescription = {
  schema: honeyTakeFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [['supersTaken', 'frames']],
  keptFromAssistant: [],
} satisfies Description<typeof honeyTakeFields>

const lotWeight = ofKind('weight', z.number().min(0).max(100_000))
const lotFrames = z.int().min(0).max(1_000_000)

/** What a hive gave as takes, and as weighed harvests. */
const partOfLot = z.object({ hiveId: id, frames: lotFrames, kg: lotWeight })

export type PartOfLot = z.output<typeof partOfLot>

export const honeyLotFields = z.object({
  lotNumber: name,
  extractedOn: day,
  lotKg: optional(lotWeight),
  /** Needed only to compare whole supers with single frames. */
  framesPerSuper: optional(z.int().min(1).max(MAX_FRAMES_PER_SUPER)),
  /** The parts of hives that have since been deleted. A restore keeps their ids. */
  deletedHives: list(ofKind('group', partOfLot), MAX_DELETED_HIVES),
  /** A lot from a spreadsheet has only the sums of such parts. */
  deletedFrames: optional(lotFrames),
  deletedKg: optional(lotWeight),
  variety: line,
  waterPercent: optional(z.number().min(10).max(40)),
  bestBeforeOn: optional(day),
  note,
  ...madeBy,
})

export const honeyLotDescription = {
  schema: honeyLotFields,
  parents: {},
  dateField: 'extractedOn',
  mergeGroups: [],
  // An empty list is the keeper's word that the other hives share the whole lot.
  addedUp: (lot, { deletedHives }) =>
    deletedHives?.length
      ? { deletedHives: unionBy(deletedHives, lot.deletedHives, ({ hiveId }) => hiveId) }
      : {},
  keptFromAssistant: [],
} satisfies Description<typeof honeyLotFields>
