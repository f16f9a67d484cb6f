import Check from 'lucide-react-native/icons/check'
import { useRef, type ReactNode } from 'react'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { TaskRow, useTick, type TaskRowProps } from '@/core/tasks'
import { corner, size, useColors } from '@/core/theme'
import { Column, Icon } from '@/core/ui'

/** A swipe either way completes an open task, so that it suits either hand. */
export function SwipeableTask(props: TaskRowProps): ReactNode {
  const { goodTint } = useColors()
  const tick = useTick()
  const row = useRef<SwipeableMethods>(null)

  function complete(): void {
    // The list reuses this row for another task, and a failed save leaves this one in it.
    row.current?.close()
    tick(props.task)
  }

  return (
    <Swipeable
      ref={row}
      renderLeftActions={drawTick}
      renderRightActions={drawTick}
      onSwipeableWillOpen={complete}
      containerStyle={{ backgroundColor: goodTint, borderRadius: corner.l }}
    >
      <TaskRow {...props} />
    </Swipeable>
  )
}

function drawTick(): ReactNode {
  return (
    <Column align="center" justify="center" style={{ width: size.touch * 3 }}>
      <Icon of={Check} tone="good" size="iconLarge" />
    </Column>
  )
}
