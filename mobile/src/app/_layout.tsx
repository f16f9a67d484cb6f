import { Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { useLogin } from '@/core/session'
import { Contained, STACK_OPTIONS, ToastHost, useNavigationTheme } from '@/core/ui'

export { ErrorBoundary } from '@/core/ui'

const GROUP = { headerShown: false, animation: 'fade' } as const

export default function RootLayout(): ReactNode {
  const login = useLogin()
  const isHeld = login?.hold !== undefined
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={login !== null && !isHeld}>
          <Stack.Screen name="(signed-in)" options={GROUP} />
        </Stack.Protected>
        <Stack.Protected guard={isHeld}>
          <Stack.Screen name="(held)" options={GROUP} />
        </Stack.Protected>
        <Stack.Protected guard={login === null}>
          <Stack.Screen name="(signed-out)" options={GROUP} />
        </Stack.Protected>
      </Stack>
      <Contained silent>
        <ToastHost />
      </Contained>
    </ThemeProvider>
  )
}
