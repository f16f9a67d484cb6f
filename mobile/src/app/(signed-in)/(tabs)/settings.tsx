import type { ReactNode } from 'react'
import { Contained } from '@/core/ui'
import { AccountRows } from '@/features/account'
import { AllReports } from '@/features/apiaries'
import { ReminderSettings } from '@/features/reminders'
import { SettingsScreen } from '@/features/settings'
import { SyncRow } from '@/features/sync'

export { ErrorBoundary } from '@/core/ui'

export default function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen
      syncRow={
        <Contained silent>
          <SyncRow />
        </Contained>
      }
      reminderRows={
        <Contained silent>
          <ReminderSettings />
        </Contained>
      }
      reports={<AllReports />}
      accountRows={<AccountRows />}
    />
  )
}
