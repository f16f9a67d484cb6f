import { DEFAULT_PREFERENCES, preferencesRequest } from '@broodbook/domain/accounts'
import type { Thresholds } from '@broodbook/domain/varroa'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState, type ReactNode } from 'react'
import { NumberField, useConfirmDiscard, useSchemaForm } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { useAccount, usePreferences } from '@/core/session'
import { Button, Sheet, Text } from '@/core/ui'
import { useText } from './useText'

type Values = Record<keyof Thresholds, number | null>

export function ThresholdsSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const confirmDiscard = useConfirmDiscard()
  const { changePreferences } = useAccount()
  const { varroaModerateFrom, varroaHighAbove } = usePreferences()
  const [initial] = useState({ varroaModerateFrom, varroaHighAbove })
  const form = useSchemaForm<Values, Partial<Thresholds>>({
    schema: preferencesRequest,
    initial,
    messages: { below_moderate: t('thresholds.belowModerate') },
  })
  const edited = !isEqual(form.values, initial)

  async function save(valid: Partial<Thresholds>): Promise<void> {
    changePreferences(pickBy(valid, (value, name) => value !== initial[name]))
    onClose()
  }

  async function close(): Promise<void> {
    if (!edited || (await confirmDiscard())) onClose()
  }

  return (
    <Sheet title={t('thresholds.title')} dismissible={!edited} onClose={() => void close()}>
      <Text tone="inkSoft">
        {t('thresholds.explanation', {
          moderate: DEFAULT_PREFERENCES.varroaModerateFrom,
          high: DEFAULT_PREFERENCES.varroaHighAbove,
        })}
      </Text>
      <NumberField
        label={t('thresholds.moderate')}
        unit={t('thresholds.unit')}
        {...form.bind('varroaModerateFrom')}
      />
      <NumberField
        label={t('thresholds.high')}
        unit={t('thresholds.unit')}
        {...form.bind('varroaHighAbove')}
      />
      <Button label={common('save')} onPress={() => void form.submit(save)} />
    </Sheet>
  )
}
