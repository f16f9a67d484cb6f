import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { Contained, STACK_OPTIONS } from '@/core/ui'
import { ClearReminders } from '@/features/reminders'

export { ErrorBoundary } from '@/core/ui'

const HEADERLESS = { headerShown: false, animation: 'fade' } as const

export default function SignedOutLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="sign-in" options={HEADERLESS} />
        <Stack.Screen name="sign-up" options={HEADERLESS} />
      </Stack>
      <Contained silent>
        <ClearReminders />
      </Contained>
    </>
  )
}
