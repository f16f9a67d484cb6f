import {
  feedAmountText,
  feedName,
  isKnownFeed,
  isSyrup,
  kgOfVolume,
  KNOWN_FEEDS,
} from '@broodbook/domain/feeding'
import { dotted } from '@broodbook/domain/language'
import { toLitres, USUAL_MAX, type VolumeUnit } from '@broodbook/domain/units'
import { uniq } from 'es-toolkit/array/uniq'
import { pick } from 'es-toolkit/object/pick'
import type { ReactNode } from 'react'
import {
  ChoiceField,
  NumberField,
  optionsOf,
  PickerField,
  TextField,
  WeightField,
} from '@/core/forms'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { UsedBefore } from './UsedBefore'
import { useMeasure, type Measure } from './useMeasure'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

const VOLUMES = { L: ['L'], gal: ['qt', 'gal'] } as const

export function FeedingFields(props: WorkFieldsProps): ReactNode {
  const { form, saved } = props
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { unitWeight, unitVolume } = usePreferences()
  const measure = useMeasure(form)
  const { feedType, amountKg, volumeUnit } = form.values
  const isOther = feedType !== null && !isKnownFeed(feedType)
  const units = uniq<VolumeUnit | null>([null, ...VOLUMES[unitVolume], volumeUnit])

  function chooseFeed(feed: string): void {
    // Syrup is poured, so it starts by volume unless a unit or a weight is there already.
    const unit = isSyrup(feedType) || amountKg !== null ? volumeUnit : unitVolume
    const amount = measure.amountIn(isSyrup(feed) ? unit : null)
    form.setValues({ feedType: feed === 'other' ? '' : feed, ...amount })
  }

  return (
    <>
      {!saved && (
        <UsedBefore
          kind="feeding"
          work={form.values}
          labelOf={(use) => dotted(feedName(use.feedType ?? '', term), feedAmountText(use, format))}
          valuesOf={(use) => pick(use, ['feedType', 'amountKg', 'volume', 'volumeUnit'])}
          onChoose={(values) => form.setValues(values)}
        />
      )}
      <PickerField<string>
        label={t('feed')}
        options={[
          ...optionsOf(KNOWN_FEEDS, (feed) => term(`feed.${feed}`)),
          { value: 'other', label: t('otherFeed') },
        ]}
        value={isOther ? 'other' : feedType}
        onChange={chooseFeed}
      />
      {isOther && (
        <TextField
          label={t('feedName')}
          {...bindWork(form, 'feedType')}
          onChange={(typed) => form.setValues({ feedType: typed })}
        />
      )}
      {isSyrup(feedType) && (
        <ChoiceField
          label={t('measuredIn')}
          options={optionsOf(units, (unit) => (unit ? t(`volume.${unit}`) : unitWeight))}
          value={volumeUnit}
          onChange={(unit) => form.setValues(measure.amountIn(unit))}
        />
      )}
      <Amount {...props} measure={measure} />
    </>
  )
}

function Amount({
  form,
  manyHives,
  sharedBy = 1,
  measure,
}: WorkFieldsProps & { measure: Measure }): ReactNode {
  const t = useText()
  const format = useFormats()
  const { feedType, volumeUnit } = form.values
  const kg = kgOfVolume(form.values)
  const hint = dotted(manyHives ? t('perHive') : null, kg ? format.weight(kg) : null)
  const field = { label: t('amount'), hint, ...measure.binding }

  if (volumeUnit) {
    const usualMax = (USUAL_MAX.syrupLitres * sharedBy) / toLitres(1, volumeUnit)
    return <NumberField {...field} unit={volumeUnit} usualMax={usualMax} />
  }
  const usualKg = feedType === 'pollenPatty' ? USUAL_MAX.pollenPattyKg : USUAL_MAX.feedKg
  return <WeightField {...field} usualMax={usualKg * sharedBy} />
}
