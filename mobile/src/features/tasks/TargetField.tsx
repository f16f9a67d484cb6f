import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { placeName } from '@/core/data'
import { Field, Opener, type Binding } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { TargetSheet, type Target } from '@/core/tasks'
import { useText } from './useText'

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
    <Field label={t('target')} error={error}>
      <Opener
        label={t('target')}
        error={error}
        text={value ? placeName(value) : common('choose')}
        empty={!value}
        icon={ChevronDown}
        onPress={open}
      />
      {choosing && (
        <TargetSheet
          title={t('target')}
          targets={targets}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  )
}
