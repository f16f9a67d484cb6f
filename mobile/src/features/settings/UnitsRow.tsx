import { preferences } from '@broodbook/domain/accounts'
import { dotted } from '@broodbook/domain/language'
import { TEMPERATURE_UNITS, WEIGHT_UNITS, WIND_UNITS } from '@broodbook/domain/units'
import Ruler from 'lucide-react-native/icons/ruler'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf } from '@/core/forms'
import { useAccount, usePreferences } from '@/core/session'
import { SheetRow } from './SheetRow'
import { useText } from './useText'

export function UnitsRow(): ReactNode {
  const t = useText()
  const { unitWeight, unitTemp, unitVolume, unitWind } = usePreferences()
  const { changePreferences } = useAccount()
  return (
    <SheetRow
      icon={Ruler}
      title={t('units.title')}
      detail={dotted(unitWeight, `°${unitTemp}`, unitVolume, unitWind)}
    >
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
      <ChoiceField
        label={t('units.syrup')}
        options={optionsOf(preferences.shape.unitVolume.options, (unit) =>
          t(`units.volume.${unit}`),
        )}
        value={unitVolume}
        onChange={(unit) => changePreferences({ unitVolume: unit })}
      />
      <ChoiceField
        label={t('units.wind')}
        options={optionsOf(WIND_UNITS, (unit) => unit)}
        value={unitWind}
        onChange={(unit) => changePreferences({ unitWind: unit })}
      />
    </SheetRow>
  )
}
