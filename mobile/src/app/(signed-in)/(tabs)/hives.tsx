import type { ReactNode } from 'react'
import { SelectionActions } from '@/features/batch'
import { HiveReadings } from '@/features/devices'
import { HivesScreen } from '@/features/hives'

export { ErrorBoundary } from '@/core/ui'

export default function HivesRoute(): ReactNode {
  return (
    <HivesScreen
      Readings={HiveReadings}
      actionsFor={(hiveIds) => <SelectionActions hiveIds={hiveIds} />}
    />
  )
}
