import { DEFAULT_PREFERENCES, preferencesRequest } from '@broodbook/domain/accounts'
import type { Thresholds } from '@broodbook/domain/varroa'
import type { ReactNode } from 'react'
import { NumberField, usePreferencesForm } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Button, Card, Sheet, Text, ToggleRow } from '@/core/ui'
import { useText } from './useText'

type Values = Record<keyof Thresholds, number | null> & { miteLimits: boolean }

export function ThresholdsSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { varroaModerateFrom, varroaHighAbove, miteLimits } = usePreferences()
  const form = usePreferencesForm<Values>(
    {
      schema: preferencesRequest,
      initial: { varroaModerateFrom, varroaHighAbove, miteLimits },
      messages: { below_moderate: t('thresholds.belowModerate') },
    },
    onClose,
  )

  return (
    <Sheet title={t('thresholds.title')} {...form.sheet}>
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
      <Card flush>
        <ToggleRow
          title={t('thresholds.limits.title')}
          detail={t('thresholds.limits.detail')}
          {...form.bind('miteLimits')}
        />
      </Card>
      <Button label={common('save')} onPress={form.save} />
    </Sheet>
  )
}
