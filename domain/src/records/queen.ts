import { z } from 'zod'
import { dayOf, shiftDay } from '../dates'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import {
  day,
  group,
  LIMITS,
  line,
  link,
  madeBy,
  optional,
  photos,
  requiredText,
  text,
} from './fields'

export const QUEEN_ORIGINS = ['ownRearing', 'purchased', 'swarm', 'supersedure', 'unknown'] as const
export const MARK_COLORS = ['white', 'yellow', 'red', 'green', 'blue', 'none'] as const
export const END_REASONS = ['superseded', 'replaced', 'lost', 'died', 'swarmed', 'sold'] as const

export type MarkColor = (typeof MARK_COLORS)[number]
export type EndReason = (typeof END_REASONS)[number]

export const queenFields = z.object({
  hiveId: link,
  year: z.int().min(LIMITS.firstYear).max(LIMITS.lastYear),
  origin: z.enum(QUEEN_ORIGINS),
  markColor: z.enum(MARK_COLORS),
  markNumber: optional(text(LIMITS.name)),
  breeder: line,
  breedingLine: line,
  /** A breeder's code, or what the keeper's own queen was called when she was chosen. */
  motherName: line,
  motherId: optional(link),
  clipped: optional(z.boolean()),
  startedOn: day,
  endedOn: optional(day),
  endReason: optional(z.enum(END_REASONS)),
  /** Set in place of a reason when she left with a split or a merge. */
  movedToHiveId: optional(link),
  /** The act that ended her. */
  endActId: optional(group),
  /** The act that gave her hive new bees, which makes her a queen of the colony before them. */
  restockActId: optional(group),
  ...photos,
  ...madeBy,
})

export const NOT_ENDED = { endedOn: null, endReason: null, movedToHiveId: null, endActId: null }

export const queenDescription = {
  schema: queenFields,
  parents: { hiveId: 'hive' },
  dateField: 'startedOn',
  mergeGroups: [
    ['endedOn', 'endReason', 'movedToHiveId', 'endActId'],
    ['motherName', 'motherId'],
  ],
  changesByActs: [
    {
      field: 'endActId',
      undone: () => NOT_ENDED,
      redated({ endedOn }, { at, days }) {
        // Release 1.0 leaves the act's id behind when it clears her end.
        if (endedOn === null) return {}
        // An end before the act's own day is one that the keeper picked.
        const stays = endedOn < shiftDay(dayOf(at), -days) && endedOn < dayOf(at)
        return stays ? {} : { endedOn: dayOf(at) }
      },
    },
    { field: 'restockActId' },
  ],
  keptFromAssistant: [],
} satisfies Description<typeof queenFields>

export const queenObservationFields = z.object({
  queenId: link,
  date: day,
  text: ofKind('note', requiredText(LIMITS.note)),
  ...madeBy,
})

export const queenObservationDescription = {
  schema: queenObservationFields,
  parents: { queenId: 'queen' },
  dateField: 'date',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof queenObservationFields>
