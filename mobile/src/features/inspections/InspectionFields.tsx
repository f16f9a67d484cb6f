import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import type { HiveFlag } from '@/core/data'
import { TextField, WeightField, type Form } from '@/core/forms'
import { FlagFields } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { PhotosField } from '@/core/photos'
import { Fold } from '@/core/ui'
import { AlsoDoneField } from './AlsoDoneField'
import { HealthFields } from './HealthFields'
import type { InspectionValues } from './inspectionValues'
import { Observations } from './Observations'
import { useText } from './useText'

interface Props {
  form: Form<InspectionValues>
  hive: HiveFlag
  draftKey?: string
}

export function InspectionFields({ form, hive, draftKey }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const flag = form.values.flag ?? hive
  return (
    <>
      <Observations form={form} />
      <WeightField label={t('weight')} {...form.bind('weightKg')} />
      <TextField label={common('note')} multiline {...form.bind('note')} />
      <PhotosField draftKey={draftKey} {...form.bind('photoKeys')} />
      <HealthFields {...form.bind('healthSigns')} />
      <Fold icon={Flag} title={t('setFlag')} detail={term(`flag.${flag.flag}`)}>
        <FlagFields {...form.bind('flag')} value={flag} />
      </Fold>
      <AlsoDoneField at={form.values.at} draftKey={draftKey} {...form.bind('alsoDone')} />
    </>
  )
}
