import { feedName, isKnownFeed, isSyrup, KNOWN_FEEDS } from '@broodbook/domain/feeding'
import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import { eventFieldsOf } from '@/core/data'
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
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

const BY_WEIGHT = { inLitres: false, litres: null }

export function FeedingFields({ form, manyHives, sharedBy, saved }: WorkFieldsProps): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { feedType } = form.values
  const isOther = feedType !== null && !isKnownFeed(feedType)

  function chooseFeed(feed: string): void {
    form.setValues({ feedType: feed === 'other' ? '' : feed, ...(!isSyrup(feed) && BY_WEIGHT) })
  }

  return (
    <>
      {!saved && (
        <UsedBefore
          kind="feeding"
          work={form.values}
          labelOf={(use) =>
            `${feedName(use.feedType ?? '', term)} · ${format.weight(use.amountKg ?? 0)}`
          }
          valuesOf={(use) => ({ feedType: use.feedType, amountKg: use.amountKg, ...BY_WEIGHT })}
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
      <FeedAmount form={form} manyHives={manyHives} sharedBy={sharedBy} />
    </>
  )
}

function FeedAmount({ form, manyHives, sharedBy = 1 }: WorkFieldsProps): ReactNode {
  const t = useText()
  const format = useFormats()
  const { unitWeight } = usePreferences()
  const { feedType, inLitres } = form.values
  const { amountKg } = eventFieldsOf(form.values)
  const amount = { label: t('amount'), hint: manyHives ? t('perHive') : undefined }
  return (
    <>
      {isSyrup(feedType) && (
        <ChoiceField
          label={t('measuredIn')}
          options={optionsOf([false, true], (litres) => (litres ? t('litres') : unitWeight))}
          value={inLitres}
          onChange={(litres) =>
            form.setValues(litres ? { inLitres: true, amountKg: null } : BY_WEIGHT)
          }
        />
      )}
      {inLitres ? (
        <NumberField
          {...amount}
          unit={amountKg ? `L = ${format.weight(amountKg)}` : 'L'}
          {...bindWork(form, 'litres')}
        />
      ) : (
        <WeightField
          usualMax={USUAL_MAX.feedKg * sharedBy}
          {...amount}
          {...bindWork(form, 'amountKg')}
        />
      )}
    </>
  )
}
