import Archive from 'lucide-react-native/icons/archive'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactNode } from 'react'
import { TextBox } from '@/core/forms'
import { Card, MenuRow, Notice, Sheet } from '@/core/ui'
import { searchTargets, type Target } from './targets'
import { useText } from './useText'

const FEW = 8
const MOST_SHOWN = 40

interface Props {
  title: string
  targets: Target[]
  onChoose(target: Target): void
  onClose(): void
}

/** Chooses a hive or an apiary, with a search where there are many. */
export function TargetSheet({ title, targets, onChoose, onClose }: Props): ReactNode {
  const t = useText()
  const [search, setSearch] = useState('')
  const found = searchTargets(targets, search)
  return (
    <Sheet title={title} onClose={onClose}>
      {targets.length > FEW && (
        <TextBox
          label={t('target.search')}
          placeholder={t('target.search')}
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      <Card flush>
        {found.slice(0, MOST_SHOWN).map((target) => (
          <MenuRow
            key={target.id}
            icon={target.hiveName ? Archive : MapPin}
            title={target.hiveName ?? target.apiaryName}
            detail={target.hiveName ? target.apiaryName : t('target.wholeApiary')}
            onPress={() => onChoose(target)}
          />
        ))}
      </Card>
      {found.length === 0 && <Notice message={t('target.noMatch')} />}
      {found.length > MOST_SHOWN && (
        <Notice message={t('target.more', { count: found.length - MOST_SHOWN })} />
      )}
    </Sheet>
  )
}
