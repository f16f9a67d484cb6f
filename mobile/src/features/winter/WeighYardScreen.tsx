import type { Apiary, Hive } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { useUndoToast } from '@/core/acts'
import { FormScreen, InstantField, useEditor, WeightField } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { draftKeyOf, findRecord } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Section, Text } from '@/core/ui'
import { readHivesAt } from './queries'
import { weighYard, yardWeights, type YardWeights } from './saveWeights'
import { useText } from './useText'

export function WeighYardScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], async (db) => {
    const apiary = await findRecord(db, 'apiary', apiaryId)
    return apiary && { apiary, hives: await readHivesAt(db, apiary) }
  })
  return <Loaded query={query}>{(found) => <WeighYard {...found} />}</Loaded>
}

function WeighYard({ apiary, hives }: { apiary: Apiary; hives: Hive[] }): ReactNode {
  const t = useText()
  const term = useTerms()
  const offerUndo = useUndoToast()
  const initial: YardWeights = { at: new Date().toISOString(), byHive: {}, emptyByType: {} }
  const editor = useEditor({
    schema: yardWeights,
    initial,
    draftKey: draftKeyOf('weighing', apiary.id, 'yard'),
    write: (writer, values) => weighYard(writer, hives, values),
  })
  const { byHive, emptyByType } = editor.values
  const count = hives.filter(({ id }) => (byHive[id] ?? null) !== null).length
  const typesToAsk = uniq(hives.filter(({ emptyKg }) => emptyKg === null).map(({ type }) => type))

  const save = (): void =>
    editor.save((actId) => {
      goBack()
      offerUndo(t('weigh.saved', { count }), actId)
    })

  return (
    <FormScreen
      title={t('weigh.title')}
      subtitle={apiary.name}
      editor={{ ...editor, save }}
      saveLabel={t('weigh.save', { count })}
      nothingToSave={count === 0}
    >
      <InstantField label={t('form.when')} notFuture {...editor.bind('at')} />
      {hives.map(({ id, name }) => (
        <WeightField
          key={id}
          label={name}
          usualMax={USUAL_MAX.hiveKg}
          {...editor.bind(`byHive.${id}`)}
          value={byHive[id] ?? null}
        />
      ))}
      {typesToAsk.length > 0 && (
        <Section title={t('form.empty')}>
          <Text kind="small" tone="inkQuiet">
            {t('weigh.emptyHint')}
          </Text>
          {typesToAsk.map((type) => (
            <WeightField
              key={type}
              label={term(`hiveType.${type}`)}
              usualMax={USUAL_MAX.emptyHiveKg}
              {...editor.bind(`emptyByType.${type}`)}
              value={emptyByType[type] ?? null}
            />
          ))}
        </Section>
      )}
    </FormScreen>
  )
}
