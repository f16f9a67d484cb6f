import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium'
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold'
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold'
import { useFonts } from 'expo-font'
import { useEffect, useState, type ReactNode } from 'react'
import { useServices } from '@/core/services'
import {
  phonePreferences,
  PreferencesContext,
  SessionContext,
  useAccountPreferences,
  usePreferences,
  useSetting,
  type OpenSession,
  type Session,
} from '@/core/session'
import { TimeProvider } from '@/core/time'
import { FailedScreen } from '@/core/ui'
import { Themed } from './Themed'
import { Tidying } from './Tidying'

interface Props {
  openSession: OpenSession
  children: ReactNode
}

/** Holds the app behind the splash screen until its fonts, settings and journal are open. */
export function AppShell({ openSession, children }: Props): ReactNode {
  const services = useServices()
  const [fontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_600SemiBold,
    Manrope_700Bold,
  })
  const [preferences] = useState(() => phonePreferences(services.languageTags))
  const [session, setSession] = useState<Session | 'starting' | 'failed'>('starting')

  useEffect(() => {
    function fail(error: unknown): void {
      services.reportError('start', error)
      setSession('failed')
    }
    if (session === 'starting') openSession().then(setSession, fail)
    else if (session !== 'failed') return () => void session.close()
  }, [services, openSession, session])

  const isReady = session !== 'starting' && (fontsLoaded || fontError !== null)
  useEffect(() => {
    if (isReady) services.hideSplash()
  }, [services, isReady])

  if (!isReady) return null
  return (
    <PreferencesContext value={preferences}>
      {session === 'failed' ? (
        <Themed appearance="system">
          <FailedScreen onRetry={() => setSession('starting')} />
        </Themed>
      ) : (
        <SessionContext value={session}>
          <Tidying />
          <Personalised>{children}</Personalised>
        </SessionContext>
      )}
    </PreferencesContext>
  )
}

function Personalised({ children }: { children: ReactNode }): ReactNode {
  const ofPhone = usePreferences()
  return (
    <PreferencesContext value={useAccountPreferences() ?? ofPhone}>
      <Themed appearance={useSetting('appearance')}>
        <TimeProvider>{children}</TimeProvider>
      </Themed>
    </PreferencesContext>
  )
}
