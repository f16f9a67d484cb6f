import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AssistantScreen } from '@/features/assistant'
import { readDailyWeights, readLatest } from '@/features/devices'
import { useForecastReader } from '@/features/weather'

export { ErrorBoundary } from '@/core/ui'

export default function AssistantRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId?: string }>()
  const readForecast = useForecastReader()
  return (
    <AssistantScreen
      hiveId={hiveId}
      readers={{ readWeights: readDailyWeights, readScales: readLatest, readForecast }}
    />
  )
}
