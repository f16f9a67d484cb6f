import type { ColonyChange, EventKind } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import CircleOff from 'lucide-react-native/icons/circle-off'
import Crown from 'lucide-react-native/icons/crown'
import Droplets from 'lucide-react-native/icons/droplets'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Merge from 'lucide-react-native/icons/merge'
import Pill from 'lucide-react-native/icons/pill'
import Split from 'lucide-react-native/icons/split'
import Sprout from 'lucide-react-native/icons/sprout'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Tag from 'lucide-react-native/icons/tag'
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
  sold: HandCoins,
  restocked: Sprout,
  renamed: Tag,
}
