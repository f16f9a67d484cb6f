import { z } from 'zod'

// A loose object keeps the keys that are not named here, and they go into the note.

const id = z.string()
const date = z.string()
const text = z.string().nullish()
const number = z.number().nullish()

function listOf<T extends z.ZodType>(item: T): z.ZodDefault<z.ZodArray<T>> {
  return z.array(item).default([])
}

const file = z.object({ id, fileName: z.string() })

const queen = z.looseObject({
  id,
  name: text,
  marking: text,
  color: text,
  year: number,
  source: text,
  status: z.string(),
  installedAt: text,
  replacedAt: text,
  notes: text,
  motherQueenId: text,
  movements: listOf(
    z.looseObject({ fromHiveId: text, toHiveId: text, movedAt: date, notes: text }),
  ),
})

const observation = z.object({
  type: z.string(),
  numericValue: number,
  textValue: text,
  booleanValue: z.boolean().nullish(),
  notes: text,
})

const inspection = z.looseObject({
  id,
  date,
  isAllDay: z.boolean().nullish(),
  status: z.string(),
  temperature: number,
  notes: listOf(z.object({ text })),
  observations: listOf(observation),
  audioRecordings: listOf(file.extend({ transcription: text })),
})

const details = z.looseObject({
  amount: number,
  amountG: number,
  unit: text,
  feedTypeId: text,
  concentration: text,
  quantity: number,
  duration: number,
  endDate: text,
  method: text,
  mites: number,
  days: number,
})

const action = z.looseObject({
  id,
  date,
  type: z.string(),
  notes: text,
  inspectionId: text,
  harvestId: text,
  details: z.object({ data: details }).nullish(),
})

const measurement = z.looseObject({
  id,
  metric: z.string(),
  value: z.number(),
  unit: text,
  recordedAt: date,
  boxId: text,
  side: text,
  inspectionId: text,
})

const hive = z.looseObject({
  id,
  name: z.string(),
  notes: text,
  status: z.string(),
  installationDate: text,
  boxes: listOf(z.looseObject({ id, position: z.number(), type: z.string(), variant: text })),
  queens: listOf(queen),
  inspections: listOf(inspection),
  actions: listOf(action),
  measurements: listOf(measurement),
})

const harvest = z.looseObject({
  id,
  date,
  notes: text,
  totalWeight: number,
  totalWeightUnit: text,
  harvestHives: listOf(
    z.object({ hiveId: id, framesTaken: number, honeyAmount: number, honeyAmountUnit: text }),
  ),
})

const apiary = z.looseObject({
  id,
  name: z.string(),
  location: text,
  notes: text,
  latitude: number,
  longitude: number,
  settings: z.object({ inspectionType: text }).nullish(),
  hives: listOf(hive),
  queens: listOf(queen),
  harvests: listOf(harvest),
  quickChecks: listOf(
    z.looseObject({
      id,
      date,
      hiveId: text,
      note: text,
      tags: listOf(z.string()),
      photos: listOf(file),
    }),
  ),
  photos: listOf(file.extend({ date, hiveId: text, inspectionId: text, caption: text })),
  documents: listOf(file.extend({ date, hiveId: text, title: text, notes: text })),
})

export const hivePalExport = z.object({
  exportedAt: date,
  apiaries: z.array(apiary),
  userConfig: z
    .object({ lots: listOf(z.looseObject({ number: z.string(), bottledAt: text, notes: text })) })
    .nullish(),
})

export type Export = z.output<typeof hivePalExport>
export type Apiary = z.output<typeof apiary>
export type Hive = z.output<typeof hive>
export type Queen = z.output<typeof queen>
export type Inspection = z.output<typeof inspection>
export type Action = z.output<typeof action>
export type Details = z.output<typeof details>
export type Measurement = z.output<typeof measurement>
