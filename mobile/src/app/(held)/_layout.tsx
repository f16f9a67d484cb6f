import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { AccountShell } from '@/core/shell'
import { Contained, STACK_OPTIONS } from '@/core/ui'
import { ClearReminders } from '@/features/reminders'

export { ErrorBoundary } from '@/core/ui'

export const unstable_settings = { anchor: 'held-journal' }

export default function HeldLayout(): ReactNode {
  return (
    <AccountShell>
      <Stack screenOptions={STACK_OPTIONS} />
      <Contained silent>
        <ClearReminders />
      </Contained>
    </AccountShell>
  )
}
