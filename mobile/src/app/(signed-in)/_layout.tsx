import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { PhotoUpkeep } from '@/core/photos'
import { AccountShell } from '@/core/shell'
import { Contained, STACK_OPTIONS } from '@/core/ui'
import { DevicePolling } from '@/features/devices'
import { Reminders } from '@/features/reminders'
import { RefusalToasts } from '@/features/sync'

export { ErrorBoundary } from '@/core/ui'

export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout(): ReactNode {
  return (
    <AccountShell>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      {[Reminders, DevicePolling, RefusalToasts, PhotoUpkeep].map((Layer, index) => (
        <Contained key={index} silent>
          <Layer />
        </Contained>
      ))}
    </AccountShell>
  )
}
