import { assistantPhrases, SUGGESTIONS, type Suggestion } from '@broodbook/domain/assistant'
import type { LucideIcon } from 'lucide-react-native'
import Bug from 'lucide-react-native/icons/bug'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Crown from 'lucide-react-native/icons/crown'
import Droplets from 'lucide-react-native/icons/droplets'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Medicine from 'lucide-react-native/icons/pill'
import Utensils from 'lucide-react-native/icons/utensils'
import Weight from 'lucide-react-native/icons/weight'
import Wind from 'lucide-react-native/icons/wind'
import type { ReactNode } from 'react'
import { usePreferences } from '@/core/session'
import { Card, MenuRow, Pill, PillBar } from '@/core/ui'
import { useText } from './useText'

const ICONS: Record<Suggestion, LucideIcon> = {
  attention: Flag,
  tasksDue: ListChecks,
  queenNotSeen: EyeOff,
  swarmSigns: Wind,
  miteLoad: Bug,
  lastVisit: ClipboardCheck,
  withdrawal: Medicine,
  weightChange: Weight,
  harvest: Droplets,
  feed: Utensils,
  queenAges: Crown,
}

interface Props {
  onPick(name: Suggestion): void
}

export function SuggestionList({
  names,
  onPick,
}: Props & { names: readonly Suggestion[] }): ReactNode {
  const phrase = assistantPhrases[usePreferences().locale]
  return (
    <Card flush>
      {names.map((name) => (
        <MenuRow
          key={name}
          title={phrase(`ask.${name}`)}
          icon={ICONS[name]}
          onPress={() => onPick(name)}
        />
      ))}
    </Card>
  )
}

export function SuggestionBar({ onPick }: Props): ReactNode {
  const t = useText()
  return (
    <PillBar>
      {SUGGESTIONS.map((name) => (
        <Pill
          key={name}
          label={t(`topic.${name}`)}
          icon={ICONS[name]}
          onPress={() => onPick(name)}
        />
      ))}
    </PillBar>
  )
}
