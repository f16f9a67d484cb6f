import type { ReactNode } from 'react'
import { Contained } from '@/core/ui'
import { ApiariesScreen } from '@/features/apiaries'
import { ScanButton } from '@/features/labels'
import { ResumeRound } from '@/features/rounds'
import { NextTaskLine, useTaskCounts } from '@/features/tasks'
import { WeatherCredit, WeatherLine } from '@/features/weather'
import { RestOffer } from '@/features/winter'

export { ErrorBoundary } from '@/core/ui'

export default function ApiariesRoute(): ReactNode {
  return (
    <ApiariesScreen
      actions={<ScanButton />}
      notices={
        <>
          <ResumeRound />
          <RestOffer />
        </>
      }
      dueThisWeek={useTaskCounts().dueThisWeek}
      credit={<WeatherCredit />}
      cardLines={(apiary) => (
        <>
          <Contained silent>
            <WeatherLine apiary={apiary} />
          </Contained>
          <NextTaskLine apiaryId={apiary.id} />
        </>
      )}
    />
  )
}
