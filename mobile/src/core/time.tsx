import { dayOf } from '@broodbook/domain/dates'
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'

const MINUTE_MS = 60_000

const NowContext = createContext(new Date())
const TodayContext = createContext(dayOf(new Date()))

/** The time, moving on with each minute and whenever the app comes back. */
export function useNow(): Date {
  return use(NowContext)
}

export function useToday(): string {
  return use(TodayContext)
}

export function useOnForeground(listener: () => void): void {
  const onForeground = useEffectEvent(listener)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground()
    })
    return () => subscription.remove()
  }, [])
}

export function TimeProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(() => new Date())
  useOnForeground(() => setNow(new Date()))
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS))
    return () => clearTimeout(timer)
  }, [now])

  return (
    <NowContext value={now}>
      <TodayContext value={dayOf(now)}>{children}</TodayContext>
    </NowContext>
  )
}
