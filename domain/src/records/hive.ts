import { z } from 'zod'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import {
  day,
  freeText,
  group,
  kilograms,
  LIMITS,
  link,
  madeBy,
  name,
  optional,
  text,
} from './fields'

export const HIVE_TYPES = [
  'langstroth',
  'dadant',
  'national',
  'wbc',
  'zander',
  'deutschNormal',
  'layens',
  'warre',
  'topBar',
  'nucBox',
  'other',
] as const
export const HIVE_ORIGINS = [
  'swarm',
  'package',
  'split',
  'nucleus',
  'purchased',
  'unknown',
] as const
export const HIVE_STATUSES = ['active', 'queenless', 'dead', 'sold', 'merged'] as const
export const FLAGS = ['none', 'red', 'yellow', 'green', 'blue'] as const

export type HiveStatus = (typeof HIVE_STATUSES)[number]
export type Flag = (typeof FLAGS)[number]

export const hiveFields = z.object({
  apiaryId: link,
  name,
  type: z.enum(HIVE_TYPES),
  origin: z.enum(HIVE_ORIGINS),
  establishedOn: day,
  status: z.enum(HIVE_STATUSES),
  flag: z.enum(FLAGS).default('none'),
  flagNote: freeText(LIMITS.line),
  /** The act that set the flag, and the flag that it replaced. */
  flagActId: optional(group),
  formerFlag: optional(z.enum(FLAGS)),
  // It is of no kind, since nobody types it.
  formerFlagNote: optional(ofKind(undefined, text(LIMITS.line))),
  /** What it weighs with empty combs and no bees. */
  emptyKg: optional(kilograms),
  /** The act that filled it in. */
  emptyKgActId: optional(group),
  /** These two stand in for its type's full frame of stores, and for its apiary's target. */
  frameKg: optional(kilograms),
  winterTargetKg: optional(kilograms),
  ...madeBy,
})

export const hiveDescription = {
  schema: hiveFields,
  parents: { apiaryId: 'apiary' },
  dateField: 'establishedOn',
  // A value that one phone sets by hand must not pass for that of another phone's act.
  mergeGroups: [
    ['flagActId', 'formerFlag', 'formerFlagNote'],
    ['flag', 'flagActId'],
    ['flagNote', 'flagActId'],
    ['emptyKg', 'emptyKgActId'],
  ],
  changesByActs: [
    {
      field: 'flagActId',
      undone: ({ formerFlag, formerFlagNote }) => ({
        flag: formerFlag ?? 'none',
        flagNote: formerFlagNote ?? '',
        formerFlag: null,
        formerFlagNote: null,
      }),
    },
    { field: 'emptyKgActId', undone: () => ({ emptyKg: null }) },
  ],
  keptFromAssistant: [],
} satisfies Description<typeof hiveFields>
