import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactNode } from 'react'
import { corner, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { MenuRow } from './MenuRow'
import { Revealed } from './Revealed'
import { Touchable } from './Touchable'

interface Props {
  title: string
  detail?: string
  icon?: LucideIcon
  startOpen?: boolean
  /** Holds it open, as when a field inside has an error. */
  forceOpen?: boolean
  children: ReactNode
}

/** Keeps seldom-used fields out of the way until they are wanted. */
export function Fold({ startOpen = false, forceOpen, children, ...row }: Props): ReactNode {
  const { raised } = useColors()
  const [opened, setOpened] = useState(startOpen)
  const open = opened || forceOpen === true
  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpened(!open)}
        style={{ backgroundColor: raised, borderRadius: corner.m }}
      >
        <MenuRow {...row} end={<Icon of={open ? ChevronUp : ChevronDown} tone="inkQuiet" />} />
      </Touchable>
      {open && <Revealed>{children}</Revealed>}
    </>
  )
}
