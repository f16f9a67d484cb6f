import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { useHoneyText } from '@/core/honey'
import { Column, IconButton, Row } from '@/core/ui'
import type { SourceRow } from './useSourceRows'

/** Gives a row the button that shows its hives, if they can be folded away. */
export function Foldable({ row, children }: { row: SourceRow; children: ReactNode }): ReactNode {
  const { fold, haul } = row
  const t = useHoneyText()
  if (!fold) return children
  return (
    <Row gap="xxs">
      <Column grow>{children}</Column>
      <IconButton
        icon={fold.isOpen ? ChevronUp : ChevronDown}
        label={t(fold.isOpen ? 'lot.hideHives' : 'lot.showHives', { apiary: haul.place.name })}
        onPress={fold.toggle}
      />
    </Row>
  )
}
