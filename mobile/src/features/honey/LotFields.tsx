import { dayOf, startOf } from '@broodbook/domain/dates'
import {
  hasDeletedHives,
  markEstimate,
  mixesSupersAndFrames,
  USUAL_FRAMES_PER_SUPER,
  wetnessOf,
  type Traced,
} from '@broodbook/domain/honey'
import { MAX_FRAMES_PER_SUPER } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import { addYears } from 'date-fns/addYears'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { ReactNode } from 'react'
import { CountField, DayField, NumberField, TextField, WeightField, type Form } from '@/core/forms'
import { useHoneyText } from '@/core/honey'
import { useCommonText, useFormats } from '@/core/i18n'
import { Notice, Pill, Row } from '@/core/ui'
import { MembersField } from './MembersField'
import type { LotValues } from './saveLot'
import { Warning } from './Warning'

export function LotFields({
  form,
  offered,
}: {
  form: Form<LotValues>
  offered: Traced[]
}): ReactNode {
  const t = useHoneyText()
  const common = useCommonText()
  const format = useFormats()
  const { memberIds, waterPercent, framesPerSuper, extractedOn, bestBeforeOn } = form.values
  const chosen = new Set(memberIds)
  const members = offered.filter(({ id }) => chosen.has(id))
  const weighedKg = sumBy(members, ({ honeyKg }) => honeyKg ?? 0)
  const weighed = markEstimate(
    format.weight(weighedKg),
    members.some(({ isEstimate }) => isEstimate),
  )
  const wetness = wetnessOf(waterPercent)
  const inTwoYears = dayOf(addYears(startOf(extractedOn), 2))

  return (
    <>
      <MembersField offered={offered} members={members} {...form.bind('memberIds')} />
      {members.some(({ underTreatment }) => underTreatment) && (
        <Warning warning="withdrawal" portions={members} />
      )}
      {hasDeletedHives(form.values, members) && (
        <Notice
          message={t('warning.hiveDeleted')}
          action={{
            label: t('lot.giveToOthers'),
            onPress: () =>
              form.setValues({ deletedHives: [], deletedFrames: null, deletedKg: null }),
          }}
        />
      )}
      <WeightField
        label={t('lot.weight')}
        hint={t('lot.weightHint')}
        usualMax={USUAL_MAX.honeyKg * (members.length || Infinity)}
        {...form.bind('lotKg')}
      />
      {weighedKg > 0 && <Notice message={t('lot.harvestsWeighed', { amount: weighed })} />}
      {mixesSupersAndFrames(members) && (
        <CountField
          label={t('lot.framesPerSuper')}
          min={1}
          max={MAX_FRAMES_PER_SUPER}
          {...form.bind('framesPerSuper')}
          value={framesPerSuper ?? USUAL_FRAMES_PER_SUPER}
        />
      )}
      <TextField label={t('lot.number')} autoCorrect={false} {...form.bind('lotNumber')} />
      <TextField
        label={t('lot.variety')}
        {...form.bind('variety')}
        onChange={(typed) => form.setValues({ variety: typed || null })}
      />
      <NumberField label={t('lot.water')} unit="%" {...form.bind('waterPercent')} />
      {wetness && <Warning warning={wetness} portions={members} />}
      <DayField label={t('lot.extractedOn')} notFuture {...form.bind('extractedOn')} />
      <DayField
        label={t('lot.bestBefore')}
        {...form.bind('bestBeforeOn')}
        onClear={() => form.setValues({ bestBeforeOn: null })}
      />
      <Row wrap>
        <Pill
          label={t('lot.inTwoYears')}
          selected={bestBeforeOn === inTwoYears}
          onPress={() => form.setValues({ bestBeforeOn: inTwoYears })}
        />
      </Row>
      <TextField label={common('note')} multiline {...form.bind('note')} />
    </>
  )
}
