import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { Button } from '@/core/ui'
import { useText } from './useText'

const STEP = 50

interface Props<Item> {
  items: Item[]
  atFirst: number
  render(item: Item, index: number): ReactNode
}

/** The start of a list that can be hundreds long, and a button for more of it. */
export function FirstFew<Item>({ items, atFirst, render }: Props<Item>): ReactNode {
  const t = useText()
  const [wanted, setWanted] = useState(atFirst)
  // A last item takes no more room than the button would.
  const shown = items.length === wanted + 1 ? items : items.slice(0, wanted)
  const count = items.length - shown.length
  return (
    <>
      {shown.map(render)}
      {count > 0 && (
        <Button
          look="plain"
          icon={ChevronDown}
          label={t('more', { count })}
          onPress={() => setWanted(wanted + STEP)}
        />
      )}
    </>
  )
}
