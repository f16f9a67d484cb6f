import type { ColonyChange, EventKind } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import CircleOff from 'lucide-react-native/icons/circle-off'
import Crown from 'lucide-react-native/icons/crown'
import Droplets from 'lucide-react-native/icons/droplets'
import Merge from 'lucide-react-native/icons/merge'
import Pill from 'lucide-react-native/icons/pill'
import Split from 'lucide-react-native/icons/split'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Truck from 'lucide-react-native/icons/truck'
import Utensils from 'lucide-react-native/icons/utensils'

export const EVENT_ICONS: Record<EventKind, LucideIcon> = {
  treatment: Pill,
  feeding: Utensils,
  harvest: Droplets,
  note: StickyNote,
  colonyChange: Split,
}

export const CHANGE_ICONS: Record<ColonyChange, LucideIcon> = {
  split: Split,
  merge: Merge,
  requeen: Crown,
  moved: Truck,
  died: CircleOff,
}
