import { THINGS_TO_BRING, type Inspection } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { BoxCounts, useBoxesFound } from '@/core/boxes'
import type { HiveFlag } from '@/core/data'
import {
  InstantField,
  optionsOf,
  TextField,
  TicksField,
  WeightField,
  type Form,
} from '@/core/forms'
import { FlagFields } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { PhotosField } from '@/core/photos'
import { Fold } from '@/core/ui'
import { AlsoDoneField } from './AlsoDoneField'
import { HealthFields } from './HealthFields'
import type { InspectionValues } from './inspectionValues'
import { Observations } from './Observations'
import { SwarmPlan } from './SwarmPlan'
import { useText } from './useText'

interface Props {
  form: Form<InspectionValues>
  hive: HiveFlag
  saved?: Inspection
}

export function InspectionFields({ form, hive, saved }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const flag = form.values.flag ?? hive
  const at = form.bind('at')
  const carried = useBoxesFound(form.values.hiveId, at.value, saved)
  return (
    <>
      {/* The header, where the time is set, has no room for its error. */}
      {at.error ? <InstantField label={t('inspected')} notFuture {...at} /> : null}
      <Observations form={form} afterSwarm={!saved && <SwarmPlan form={form} />} />
      <BoxCounts form={form} carried={carried} />
      <WeightField label={t('weight')} usualMax={USUAL_MAX.hiveKg} {...form.bind('weightKg')} />
      <TextField label={common('note')} multiline {...form.bind('note')} />
      <PhotosField {...form.bind('photoKeys')} />
      <HealthFields signs={form.bind('healthSigns')} clearedOn={form.bind('foulbroodClearedOn')} />
      <Fold icon={Flag} title={t('setFlag')} detail={term(`flag.${flag.flag}`)}>
        <FlagFields {...form.bind('flag')} value={flag} />
      </Fold>
      <AlsoDoneField at={form.values.at} {...form.bind('alsoDone')} />
      <TicksField
        label={t('bring')}
        options={optionsOf(THINGS_TO_BRING, (thing) => term(`bring.${thing}`))}
        {...form.bind('bring')}
      />
    </>
  )
}
