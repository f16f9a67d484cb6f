import { isLiving } from '@broodbook/domain/hives'
import type { ReactNode } from 'react'
import { useHive } from '@/core/hives'
import { Loaded } from '@/core/ui'
import { TaskGroups } from './TaskGroups'

export function HiveTasks({ hiveId }: { hiveId: string }): ReactNode {
  return (
    <Loaded query={useHive(hiveId)}>
      {({ status }) => <TaskGroups hiveId={hiveId} isGone={!isLiving(status)} />}
    </Loaded>
  )
}
