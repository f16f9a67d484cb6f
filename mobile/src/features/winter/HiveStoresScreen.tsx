import { hiveFields, inspectionFields } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import { fullFrameKg } from '@broodbook/domain/winter'
import type { ReactNode } from 'react'
import { findPlacedHive, type PlacedHive } from '@/core/data'
import { FormScreen, useEditor, WeightField } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useFormats } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Section } from '@/core/ui'
import { setHiveFigures } from './saveWeights'
import { useText } from './useText'

const schema = hiveFields
  .pick({ emptyKg: true, frameKg: true, winterTargetKg: true })
  .extend(inspectionFields.pick({ at: true, weightKg: true }).shape)

/** Weighs one hive, and holds the figures that its stores are worked out with. */
export function HiveStoresScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findPlacedHive(db, hiveId))
  return <Loaded query={query}>{(hive) => <StoresForm hive={hive} />}</Loaded>
}

function StoresForm({ hive }: { hive: PlacedHive }): ReactNode {
  const t = useText()
  const format = useFormats()
  const editor = useEditor({
    schema,
    initial: schema.parse({ ...hive, at: new Date().toISOString() }),
    draftKey: draftKeyOf('weighing', hive.id),
    async write(writer, { at, weightKg, ...figures }) {
      await setHiveFigures(writer, hive, figures)
      if (weightKg === null) return
      await writer.create('weighing', { hiveId: hive.id, at, weightKg })
    },
  })
  const usualFrameKg = fullFrameKg({ type: hive.type, frameKg: null })
  return (
    <FormScreen title={t('title')} subtitle={fullName(hive)} editor={editor}>
      <WeightField
        label={t('form.weightNow')}
        usualMax={USUAL_MAX.hiveKg}
        {...editor.bind('weightKg')}
      />
      <Section title={t('form.thisHive')}>
        <WeightField
          label={t('form.empty')}
          hint={t('form.emptyHint')}
          usualMax={USUAL_MAX.emptyHiveKg}
          {...editor.bind('emptyKg')}
        />
        <WeightField
          label={t('form.frame')}
          hint={
            usualFrameKg ? t('form.usually', { weight: format.weight(usualFrameKg) }) : undefined
          }
          usualMax={USUAL_MAX.frameKg}
          {...editor.bind('frameKg')}
        />
        <WeightField
          label={t('form.target')}
          hint={t('form.targetHint')}
          usualMax={USUAL_MAX.winterStoresKg}
          {...editor.bind('winterTargetKg')}
        />
      </Section>
    </FormScreen>
  )
}
