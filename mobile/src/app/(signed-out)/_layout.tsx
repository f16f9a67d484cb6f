import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { Contained, STACK_OPTIONS } from '@/core/ui'
import { ClearReminders } from '@/features/reminders'

export { ErrorBoundary } from '@/core/ui'

export default function SignedOutLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="sign-in" />
      </Stack>
      <Contained silent>
        <ClearReminders />
      </Contained>
    </>
  )
}
