import { createContext, use, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { space } from '@/core/theme'

export const RevealContext = createContext<((view: View, urgent: boolean) => void) | null>(null)

interface Props {
  /** Scrolls even a form that the keeper has not touched yet. */
  urgent?: boolean
  children: ReactNode
}

/** In a form, it is scrolled into view when it appears. */
export function Revealed({ urgent = false, children }: Props): ReactNode {
  const reveal = use(RevealContext)
  const view = useRef<View>(null)
  const hasAppeared = useRef(false)

  function appear(): void {
    if (view.current && !hasAppeared.current) reveal?.(view.current, urgent)
    hasAppeared.current = true
  }

  return (
    <View ref={view} onLayout={appear} style={{ gap: space.gap }}>
      {children}
    </View>
  )
}
