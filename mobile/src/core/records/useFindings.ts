import { findingCells, type Visit } from '@broodbook/domain/inspections'
import { usePreferences } from '@/core/session'
import type { Cell } from '@/core/ui'

/** What a visit found. Boxes are among it only where the visit changed or counted them. */
export function useFindings(visit: Visit): Cell[] {
  return findingCells(visit, usePreferences()).filter(({ name }) => visit.inspection[name] !== null)
}
