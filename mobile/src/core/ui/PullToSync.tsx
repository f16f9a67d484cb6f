import { useEffect, useState, type ReactNode } from 'react'
import { RefreshControl, type ViewProps } from 'react-native'
import { useAccount } from '@/core/session'
import { useColors } from '@/core/theme'

/** On Android a scroll view puts itself inside its refresh control, through these props. */
export function PullToSync(fromScrollView: ViewProps): ReactNode {
  const { sync } = useAccount()
  const { inkQuiet, card } = useColors()
  const [refreshing, setRefreshing] = useState(false)

  useEffect(
    () =>
      sync.status.subscribe(({ running }) => {
        if (!running) setRefreshing(false)
      }),
    [sync],
  )

  function refresh(): void {
    setRefreshing(true)
    sync.request()
  }

  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={inkQuiet}
      colors={[inkQuiet]}
      progressBackgroundColor={card}
    />
  )
}
