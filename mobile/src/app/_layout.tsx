import { Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { useIsSignedIn } from '@/core/session'
import { Contained, ToastHost, useNavigationTheme } from '@/core/ui'

export { ErrorBoundary } from '@/core/ui'

export default function RootLayout(): ReactNode {
  const isSignedIn = useIsSignedIn()
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <Contained silent>
        <ToastHost />
      </Contained>
    </ThemeProvider>
  )
}
