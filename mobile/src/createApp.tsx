import { ExpoRoot } from 'expo-router'
import type { ComponentProps, ComponentType } from 'react'
import { ServicesContext, type Services } from '@/core/services'
import { sharedSession } from '@/core/session'
import { AppShell } from '@/core/shell'
import { workInBackground } from './workInBackground'

/** Call it at the top of the entry point: the system may start the app without showing it. */
export function createApp(
  services: Services,
  router: ComponentProps<typeof ExpoRoot>,
): ComponentType {
  const openSession = sharedSession(services)
  services.onWake(() => workInBackground(services, openSession))

  return function App() {
    return (
      <ServicesContext value={services}>
        <AppShell openSession={openSession}>
          <ExpoRoot {...router} />
        </AppShell>
      </ServicesContext>
    )
  }
}
