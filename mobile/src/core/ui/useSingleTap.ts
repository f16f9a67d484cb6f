import { useId } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { isSecondTap, type Tap } from './doubleTaps'

type TapOnControl = Tap & { control: string }

// One for the whole app, since a second tap lands on whatever the first has brought up.
let last: TapOnControl | null = null

function take(tap: TapOnControl, repeats: boolean): boolean {
  const isRepeat = repeats && tap.control === last?.control
  if (last && isSecondTap(last, tap) && !isRepeat) return false
  last = tap
  return true
}

/**
 * Ignores the second tap of a double tap. A control that `repeats` takes it, if it took the first
 * too. A press by a screen reader or a keyboard is near nothing, so it always counts.
 */
export function useSingleTap(
  onPress: (() => void) | undefined,
  repeats = false,
): (event: GestureResponderEvent) => void {
  const control = useId()
  // The event has the time of the touch. The clock would add the time that a screen took to draw.
  return ({ nativeEvent: { pageX, pageY }, timeStamp }) => {
    if (take({ x: pageX, y: pageY, atMs: timeStamp, control }, repeats)) onPress?.()
  }
}
