import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Contained, Page } from '@/core/ui'
import { AskButton } from '@/features/assistant'
import { HiveCard, StrengthChart } from '@/features/colony'
import { HiveMonitoring } from '@/features/devices'
import { AddEventButton, EmptyHiveNotice, TreatmentNotice } from '@/features/events'
import { HiveScreen, type HiveTab } from '@/features/hives'
import { AddInspectionButton } from '@/features/inspections'
import { HiveMites } from '@/features/mites'
import { QueenAndColony } from '@/features/queens'
import { PlanCard } from '@/features/raising'
import { HiveTasks } from '@/features/tasks'
import { Timeline } from '@/features/timeline'
import { HiveStores } from '@/features/winter'

export { ErrorBoundary } from '@/core/ui'

export default function HiveRoute(): ReactNode {
  const { hiveId, tab } = useLocalSearchParams<{ hiveId: string; tab?: HiveTab }>()
  return (
    <HiveScreen
      hiveId={hiveId}
      firstTab={tab}
      timeline={(news) => (
        <Timeline
          hiveId={hiveId}
          ask={<AskButton hiveId={hiveId} />}
          header={
            <>
              {news}
              <EmptyHiveNotice hiveId={hiveId} />
              <PlanCard hiveId={hiveId} />
              <TreatmentNotice hiveId={hiveId} />
              <HiveCard hiveId={hiveId} />
            </>
          }
        />
      )}
      queen={<QueenAndColony hiveId={hiveId} />}
      monitoring={
        <Page>
          <HiveMonitoring
            hiveId={hiveId}
            findings={
              <>
                <Contained>
                  <StrengthChart hiveId={hiveId} />
                </Contained>
                <Contained>
                  <HiveMites hiveId={hiveId} />
                </Contained>
                <Contained>
                  <HiveStores hiveId={hiveId} />
                </Contained>
              </>
            }
          />
        </Page>
      }
      tasks={<HiveTasks hiveId={hiveId} />}
      footer={
        <>
          <AddEventButton hiveId={hiveId} />
          <AddInspectionButton hiveId={hiveId} />
        </>
      }
    />
  )
}
