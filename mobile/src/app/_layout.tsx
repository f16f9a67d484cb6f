import { Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { useLogin } from '@/core/session'
import { ToastTimer, useNavigationTheme } from '@/core/ui'

export { ErrorBoundary } from '@/core/ui'

export default function RootLayout(): ReactNode {
  const login = useLogin()
  const isHeld = login?.hold !== undefined
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={login !== null && !isHeld}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={isHeld}>
          <Stack.Screen name="(held)" />
        </Stack.Protected>
        <Stack.Protected guard={login === null}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <ToastTimer />
    </ThemeProvider>
  )
}
