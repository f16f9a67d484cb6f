import { z } from 'zod'
import { boxes } from './boxChange'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import { day, instant, kilograms, link, list, madeBy, note, optional, photos } from './fields'

export const QUEEN_SEEN = ['yes', 'no', 'unknown'] as const
export const SWARM_SIGNS = ['none', 'queenCups', 'chargedCells', 'swarmed'] as const
export const CELL_STAGES = ['open', 'sealed'] as const
export const CELL_PURPOSES = ['swarming', 'supersedure', 'emergency'] as const
export const HEALTH_SIGNS = [
  'chalkbrood',
  'sacbrood',
  'deformedWings',
  'dysentery',
  'waxMoth',
  'smallHiveBeetle',
  'hornets',
  'suspectedFoulbrood',
] as const
export const THINGS_TO_BRING = ['super', 'frames', 'feed', 'nucBox'] as const
export const MAX_FRAMES_OF_BEES = 30
export const MAX_FRAMES_OF_BROOD = 30
export const MAX_FRAMES_OF_STORES = 60

export type HealthSign = (typeof HEALTH_SIGNS)[number]
export type ThingToBring = (typeof THINGS_TO_BRING)[number]

const oneToFive = ofKind('score', z.int().min(1).max(5))

/** An empty observation means "not checked". */
export const inspectionFields = z.object({
  hiveId: link,
  at: instant,
  queenSeen: optional(z.enum(QUEEN_SEEN)),
  eggsSeen: optional(z.boolean()),
  broodPattern: optional(oneToFive),
  framesOfBees: optional(ofKind('frames', z.number().min(0).max(MAX_FRAMES_OF_BEES))),
  framesOfBrood: optional(ofKind('frames', z.number().min(0).max(MAX_FRAMES_OF_BROOD))),
  temperament: optional(oneToFive),
  swarmSigns: optional(z.enum(SWARM_SIGNS)),
  /** These two describe charged cells. */
  cellStage: optional(z.enum(CELL_STAGES)),
  cellPurpose: optional(z.enum(CELL_PURPOSES)),
  framesOfStores: optional(ofKind('frames', z.number().min(0).max(MAX_FRAMES_OF_STORES))),
  ...boxes,
  weightKg: optional(kilograms),
  healthSigns: list(z.enum(HEALTH_SIGNS), HEALTH_SIGNS.length),
  /** When the keeper cleared the suspicion of foulbrood that it raised. */
  foulbroodClearedOn: optional(day),
  /** For the next visit. */
  bring: list(z.enum(THINGS_TO_BRING), THINGS_TO_BRING.length),
  note,
  ...photos,
  ...madeBy,
})

export const inspectionDescription = {
  schema: inspectionFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof inspectionFields>
