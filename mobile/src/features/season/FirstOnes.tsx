import { useState, type ReactNode } from 'react'
import { Button } from '@/core/ui'
import { useText } from './useText'

const AT_FIRST = 5
const MORE_EACH_TIME = 25

/** The head of a ranking, with a button for more. */
export function FirstOnes<T>({
  items,
  render,
}: {
  items: T[]
  render(item: T): ReactNode
}): ReactNode {
  const t = useText()
  const [shown, setShown] = useState(AT_FIRST)
  return (
    <>
      {items.slice(0, shown).map(render)}
      {items.length > shown && (
        <Button
          label={t('showMore')}
          look="secondary"
          onPress={() => setShown(shown + MORE_EACH_TIME)}
        />
      )}
    </>
  )
}
