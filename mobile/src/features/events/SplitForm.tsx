import type { ReactNode } from 'react'
import { NO_PLAN, startAct } from '@/core/data'
import { ChoiceField, PickerField, TextField, useEditor, type Form } from '@/core/forms'
import { apiaryOptions, FoulbroodCheck, hiveOptions, HivePicker } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { PlanField, useStepWording } from '@/core/raising'
import { useJournalSnapshot } from '@/core/session'
import { Loaded } from '@/core/ui'
import { NEW_HIVE } from './colonyChanges'
import { EventForm } from './EventForm'
import { emptyDetails, splitSchema, type Unanswered } from './eventValues'
import { queenlessHalves, splitWithPlans, type PlannedSplit } from './splitPlans'
import { readSurroundings, type Surroundings } from './surroundings'
import { useText } from './useText'

type Values = Unanswered<PlannedSplit, 'queenGoes'>

/** `at` is given for a split at a visit of an earlier day. */
export function SplitScreen({ hiveId, at }: { hiveId: string; at?: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => readSurroundings(db, hiveId))
  return <Loaded query={query}>{(found) => <SplitForm {...found} at={at} />}</Loaded>
}

export function SplitForm({ at, ...surroundings }: Surroundings & { at?: string }): ReactNode {
  const { hive, isQueenless, apiaries, others, freeName } = surroundings
  const t = useText()
  const term = useTerms()
  const wording = useStepWording()
  const initial: Values = {
    ...emptyDetails(at),
    otherHiveId: NEW_HIVE,
    name: freeName,
    apiaryId: hive.apiaryId,
    queenGoes: isQueenless ? false : null,
    otherQueenStays: null,
    plan: NO_PLAN,
    otherPlan: NO_PLAN,
  }
  const editor = useEditor({
    schema: splitSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, 'split'),
    messages: { one_queen: t('split.oneQueen'), needs_profile: t('needsProfile') },
    write: (writer, split) => splitWithPlans(startAct(writer), surroundings, split, wording),
  })
  const other = others.find(({ id }) => id === editor.values.otherHiveId)
  return (
    <EventForm
      title={t('split.title')}
      hive={hive}
      editor={editor}
      first={
        <>
          <FoulbroodCheck apiaryIds={[hive.apiaryId, (other ?? editor.values).apiaryId]} />
          <QueenFields {...surroundings} form={editor} />
        </>
      }
    >
      {others.length > 0 && (
        <HivePicker
          label={t('split.into')}
          options={[{ value: NEW_HIVE, label: t('split.newHive') }, ...hiveOptions(others)]}
          {...editor.bind('otherHiveId')}
          onChange={(otherHiveId) => editor.setValues({ otherHiveId, otherQueenStays: null })}
        />
      )}
      {editor.values.otherHiveId === NEW_HIVE && (
        <>
          <TextField label={t('split.name')} autoCorrect={false} {...editor.bind('name')} />
          {apiaries.length > 1 && (
            <PickerField
              label={term('record.apiary')}
              options={apiaryOptions(apiaries)}
              {...editor.bind('apiaryId')}
            />
          )}
        </>
      )}
      {other &&
        (other.status === 'active' || editor.bind('otherQueenStays').error !== undefined) && (
          <ChoiceField
            label={t('split.otherQueen', { name: other.name })}
            options={[
              { value: true, label: t('split.sheStays') },
              { value: false, label: t('split.sheGoes') },
            ]}
            {...editor.bind('otherQueenStays')}
          />
        )}
    </EventForm>
  )
}

/** Where the queen goes, and what each half that has none is left with. */
function QueenFields({ form, ...surroundings }: Surroundings & { form: Form<Values> }): ReactNode {
  const { hive, isQueenless, others } = surroundings
  const { at, name, otherHiveId } = form.values
  const t = useText()
  const other = others.find(({ id }) => id === otherHiveId)
  const queenless = queenlessHalves(surroundings, form.values)
  return (
    <>
      {!isQueenless && (
        <ChoiceField
          label={t('split.queen')}
          options={[
            { value: false, label: hive.name },
            { value: true, label: other?.name ?? t('split.theNewHive', { name }) },
          ]}
          {...form.bind('queenGoes')}
        />
      )}
      {queenless.own && <PlanField hiveName={hive.name} at={at} {...form.bind('plan')} />}
      {queenless.other && (
        <PlanField hiveName={other?.name ?? name} at={at} {...form.bind('otherPlan')} />
      )}
    </>
  )
}
