import { isWithin, type DayRange } from '../dates'
import { isLiving } from '../hives'
import type { Hive } from '../records'

export interface Colony extends Pick<Hive, 'status' | 'establishedOn'> {
  /** The days of its "died" events, oldest first. A hive that was given new bees can have several. */
  diedOn: string[]
  /** A hive marked dead, sold or merged on its form has no date for that, so this stands in. */
  lastRecordOn: string
}

export interface WinterLosses {
  wintered: number
  lost: number
}

function deaths({ status, diedOn, lastRecordOn }: Colony): string[] {
  return status === 'dead' && diedOn.length === 0 ? [lastRecordOn] : diedOn
}

function wasThereOn(colony: Colony, day: string): boolean {
  if (colony.establishedOn > day) return false
  if (colony.status === 'dead') return deaths(colony).some((diedOn) => diedOn >= day)
  return isLiving(colony.status) || colony.lastRecordOn >= day
}

/** Of the colonies that were there when winter began, those that died before it ended. */
export function winterLosses(colonies: Colony[], winter: DayRange): WinterLosses {
  const wintered = colonies.filter((colony) => wasThereOn(colony, winter.from))
  const lost = wintered.filter((colony) => deaths(colony).some((day) => isWithin(day, winter)))
  return { wintered: wintered.length, lost: lost.length }
}
