import { minBy } from 'es-toolkit/array/minBy'
import { useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { durationMs, size, space } from '@/core/theme'
import { offsetToShow, type Stretch } from './offsetToShow'
import { PAGE_PADDING } from './Page'
import { RevealContext } from './Revealed'

/** Room for the field or fold that a thing belongs to, and for what comes after it. */
const MARGIN = { above: size.row * 2, below: size.row * 1.5 }

/** In place of `Page`, for a form. It scrolls to whatever is `Revealed` in it. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const inView = useRef<Stretch>({ top: 0, height: 0 })
  const appeared = useRef<Stretch[]>([])
  // What appears before the first touch is part of the form's opening, which stays at the top.
  const isTouched = useRef(false)

  function noteTouch(): boolean {
    isTouched.current = true
    return false
  }

  function showHighest(): void {
    const highest = minBy(appeared.current.splice(0), ({ top }) => top)
    if (highest) scroll.current?.scrollTo({ y: offsetToShow(highest, inView.current) })
  }

  function reveal(view: View, urgent: boolean): void {
    if (!content.current || !(urgent || isTouched.current)) return
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const { above, below } = MARGIN
      appeared.current.push({ top: top - above, height: above + height + below })
      // Errors come several at once, and with a toast that takes some of the page's room.
      setTimeout(showHighest, durationMs.quick)
    })
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
    >
      <View
        ref={content}
        onStartShouldSetResponderCapture={noteTouch}
        style={[PAGE_PADDING, { gap: space.gap }]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  )
}
