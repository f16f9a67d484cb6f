import { useRef, type RefObject } from 'react'
import type { LayoutChangeEvent, ScrollView } from 'react-native'

interface Following {
  onLayout(event: LayoutChangeEvent): void
  onContentSizeChange(): void
  onQuestionLayout(id: string, event: LayoutChangeEvent): void
}

/**
 * Scrolls the last question as high as it goes, so that a long answer shows its start. It does so
 * when `news` changes or the keyboard opens, and not when the reader unfolds an answer.
 */
export function useFollowing(
  scroller: RefObject<ScrollView | null>,
  lastQuestionId: string,
  news: string,
): Following {
  const tops = useRef(new Map<string, number>())
  const followed = useRef('')
  const height = useRef(0)

  function follow(): void {
    const y = tops.current.get(lastQuestionId)
    if (y === undefined) return
    scroller.current?.scrollTo({ y, animated: false })
    followed.current = news
  }

  function followNews(): void {
    if (news !== followed.current) follow()
  }

  return {
    onContentSizeChange: followNews,
    onQuestionLayout(id, { nativeEvent: { layout } }) {
      tops.current.set(id, layout.y)
      followNews()
    },
    onLayout({ nativeEvent: { layout } }) {
      if (layout.height < height.current) follow()
      height.current = layout.height
    },
  }
}
