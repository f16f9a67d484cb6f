import {
  wasCalibrated,
  withoutOutliers,
  type Reading,
  type Weighing,
} from '@broodbook/domain/devices'
import { partition } from 'es-toolkit/array/partition'
import type { TimePoint } from '@/core/charts'
import type { Source } from './monitoring'
import { pointsOf } from './points'

export interface ScaleLine {
  points: TimePoint[]
  /** What a calibrated scale read before it was calibrated. */
  uncalibrated: TimePoint[]
}

function isWeighed(reading: Reading): reading is Reading & Weighing {
  return reading.weightKg !== null
}

export function lineOf({ device, readings }: Source): ScaleLine {
  const [uncalibrated, points] = partition(
    pointsOf(withoutOutliers(readings.filter(isWeighed)), 'weightKg'),
    ({ at }) => device.calibration === 'calibrated' && !wasCalibrated(device, at),
  )
  return { points, uncalibrated }
}
