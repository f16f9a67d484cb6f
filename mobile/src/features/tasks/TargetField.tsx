import Archive from 'lucide-react-native/icons/archive'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { Field, Opener, TextBox, type Binding } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { placeName } from '@/core/tasks'
import { Card, MenuRow, Notice, Sheet } from '@/core/ui'
import { useText } from './locales'
import { searchTargets, type Target } from './targets'

const FEW = 8
const MOST_SHOWN = 40

interface Props extends Binding<Target | undefined, Target> {
  targets: Target[]
}

export function TargetField({ targets, value, onChange, error }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const [choosing, setChoosing] = useState(false)

  function open(): void {
    Keyboard.dismiss()
    setChoosing(true)
  }

  function choose(target: Target): void {
    setChoosing(false)
    onChange(target)
  }

  return (
    <Field label={t('target.label')} error={error}>
      <Opener
        label={t('target.label')}
        error={error}
        text={value ? placeName(value) : common('choose')}
        empty={!value}
        icon={ChevronDown}
        onPress={open}
      />
      {choosing && (
        <TargetSheet targets={targets} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </Field>
  )
}

interface SheetProps {
  targets: Target[]
  onChoose(target: Target): void
  onClose(): void
}

function TargetSheet({ targets, onChoose, onClose }: SheetProps): ReactNode {
  const t = useText()
  const [search, setSearch] = useState('')
  const found = searchTargets(targets, search)
  return (
    <Sheet title={t('target.label')} onClose={onClose}>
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
