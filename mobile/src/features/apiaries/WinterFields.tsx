import { USUAL_MAX } from '@broodbook/domain/units'
import { isResting, restEnded, USUAL_WINTER_TARGET_KG, type Rest } from '@broodbook/domain/winter'
import Snowflake from 'lucide-react-native/icons/snowflake'
import type { ReactNode } from 'react'
import { DayField, WeightField, type Form } from '@/core/forms'
import { useFormats } from '@/core/i18n'
import { useToday } from '@/core/time'
import { Card, ToggleRow } from '@/core/ui'
import type { ApiaryValues } from './apiaryValues'
import { useText } from './useText'

/** `saved` is the rest as the form found it. */
export function WinterFields({
  form,
  saved,
}: {
  form: Form<ApiaryValues>
  saved: Rest
}): ReactNode {
  const t = useText()
  const format = useFormats()
  const today = useToday()
  const rests = isResting(form.values, today)

  function switchRest(on: boolean): void {
    const { winterRest, winterRestUntil } = saved
    if (on === isResting(saved, today)) form.setValues({ winterRest, winterRestUntil })
    else form.setValues(on ? { winterRest: true, winterRestUntil: null } : restEnded(today))
  }

  return (
    <>
      <Card flush>
        <ToggleRow
          icon={Snowflake}
          title={t('winterRest')}
          detail={t('form.winterRest')}
          value={rests}
          onChange={switchRest}
        />
      </Card>
      {rests && (
        <DayField
          label={t('form.restUntil')}
          {...form.bind('winterRestUntil')}
          onClear={() => form.setValues({ winterRestUntil: null })}
        />
      )}
      <WeightField
        label={t('form.winterTarget')}
        hint={t('form.usually', { weight: format.weight(USUAL_WINTER_TARGET_KG) })}
        usualMax={USUAL_MAX.winterStoresKg}
        {...form.bind('winterTargetKg')}
      />
    </>
  )
}
