import { ExpoRoot } from 'expo-router'
import type { ComponentProps, ComponentType } from 'react'
import { ServicesContext, type Services } from '@/core/services'
import { AppShell } from '@/core/shell'

export function createApp(
  services: Services,
  router: ComponentProps<typeof ExpoRoot>,
): ComponentType {
  return function App() {
    return (
      <ServicesContext value={services}>
        <AppShell>
          <ExpoRoot {...router} />
        </AppShell>
      </ServicesContext>
    )
  }
}
