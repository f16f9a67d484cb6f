import type { EventKind } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import Droplets from 'lucide-react-native/icons/droplets'
import Pill from 'lucide-react-native/icons/pill'
import Split from 'lucide-react-native/icons/split'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Utensils from 'lucide-react-native/icons/utensils'

export const EVENT_ICONS: Record<EventKind, LucideIcon> = {
  treatment: Pill,
  feeding: Utensils,
  harvest: Droplets,
  note: StickyNote,
  colonyChange: Split,
}
