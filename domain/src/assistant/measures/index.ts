import type { Measure } from '../measure'
import { activity } from './activity'
import * as boxes from './boxes'
import * as changes from './changes'
import * as figures from './figures'
import * as findings from './findings'
import { forecast } from './forecast'
import { feeding, harvest } from './honeyAndFeed'
import { miteCount, mites } from './mites'
import * as needs from './needs'
import { notes } from './notes'
import { overview } from './overview'
import * as places from './places'
import * as queens from './queens'
import { doneTasks, overdue, tasks } from './tasks'
import { treatment, underTreatment, withdrawal } from './treatments'
import * as weights from './weights'

/** A new measure is an entry here, its names in `measures` and its words on the server. */
const MEASURES = {
  ...boxes,
  ...changes,
  ...figures,
  ...findings,
  ...needs,
  ...places,
  ...queens,
  ...weights,
  ...{ activity, forecast, feeding, harvest, miteCount, mites, notes, overview },
  ...{ doneTasks, overdue, tasks, treatment, underTreatment, withdrawal },
} satisfies Record<string, Measure>

export type MeasureName = keyof typeof MEASURES

export const MEASURE_NAMES = Object.keys(MEASURES) as MeasureName[]

export function measureOf(name: MeasureName): Measure {
  return MEASURES[name]
}
