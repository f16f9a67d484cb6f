import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '@broodbook/domain/units'
import Ruler from 'lucide-react-native/icons/ruler'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf } from '@/core/forms'
import { useAccount, usePreferences } from '@/core/session'
import { SheetRow } from './SheetRow'
import { useText } from './useText'

export function UnitsRow(): ReactNode {
  const t = useText()
  const { unitWeight, unitTemp } = usePreferences()
  const { changePreferences } = useAccount()
  return (
    <SheetRow icon={Ruler} title={t('units.title')} detail={`${unitWeight} · °${unitTemp}`}>
      <ChoiceField
        label={t('units.weight')}
        options={optionsOf(WEIGHT_UNITS, (unit) => unit)}
        value={unitWeight}
        onChange={(unit) => changePreferences({ unitWeight: unit })}
      />
      <ChoiceField
        label={t('units.temperature')}
        options={optionsOf(TEMPERATURE_UNITS, (unit) => `°${unit}`)}
        value={unitTemp}
        onChange={(unit) => changePreferences({ unitTemp: unit })}
      />
    </SheetRow>
  )
}
