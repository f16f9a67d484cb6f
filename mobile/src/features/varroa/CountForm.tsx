import { levelOf, treatedWhileIn } from '@broodbook/domain/mites'
import {
  MAX_DROP_DAYS,
  MAX_MITE_POINTS,
  varroaCountFields,
  type VarroaCount,
} from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import { countMarks, type BoardPhoto } from '@broodbook/domain/varroa'
import { useState, type ReactNode } from 'react'
import { EVENT_ICONS } from '@/core/events'
import {
  CountField,
  FormScreen,
  InstantField,
  NumberField,
  useEditor,
  type Option,
} from '@/core/forms'
import { HivePicker } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { useMiteSetting } from '@/core/mites'
import { PhotoButtons } from '@/core/photos'
import { usePreferences } from '@/core/session'
import { Button, Column, Notice, Row, Section } from '@/core/ui'
import { countSchema, countValues, rateOf } from './countValues'
import { countDraft } from './draft'
import { PhotoCard } from './PhotoCard'
import { PhotoGuide } from './PhotoGuide'
import { Result } from './Result'
import { Review } from './Review'
import { saveCount } from './saveCount'
import { TotalNotes } from './TotalNotes'
import { useBoard } from './useBoard'
import { useText } from './useText'

const figures = varroaCountFields.pick({ finalCount: true, days: true })

export interface HiveChoice {
  hiveId: string
  /** Of that hive. The others all have. */
  hasBees: boolean
  hives: Option<string>[]
}

interface Props extends HiveChoice {
  /** The count being edited. */
  count?: VarroaCount
}

export function CountForm({ hiveId, hasBees, hives, count }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const thresholds = usePreferences()
  const [reviewing, setReviewing] = useState(false)
  const texts = { flagNote: t('high.flagNote'), taskTitle: t('high.taskTitle') }
  const editor = useEditor({
    schema: countSchema,
    initial: countValues(hiveId, count),
    draftKey: count ? null : draftKeyOf('varroaCount', hiveId),
    draftSchema: countDraft,
    messages: {
      too_many_marks: t('tooManyMarks', { count: MAX_MITE_POINTS }),
      unsettled: t('gaps.error'),
    },
    write: (writer, valid) => saveCount(writer, valid, { opened: count, thresholds, ...texts }),
  })
  const board = useBoard(editor, count)
  const entered = figures.safeParse(editor.values).data
  const { at, days } = editor.values
  const setting = useMiteSetting(editor.values.hiveId, at)
  const level =
    entered &&
    setting &&
    levelOf({ id: '', at, ...entered, ...rateOf(entered, thresholds, count) }, setting)
  const treated = setting && treatedWhileIn({ at, days: days ?? 0 }, setting.courses)
  const marks = countMarks(board.photos)
  const photosError = editor.bind('photos').error

  function closeReview(photos: BoardPhoto[]): void {
    board.setPhotos(photos)
    setReviewing(false)
  }

  function confirm(photos: BoardPhoto[]): void {
    closeReview(photos)
    editor.setValues({ isProposal: false })
  }

  const save = (): void => (editor.values.isProposal ? setReviewing(true) : editor.save())

  const remove = ({ id }: VarroaCount): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('varroaCount', id),
    )

  return (
    <FormScreen
      title={term('record.varroaCount')}
      editor={{ ...editor, save, saving: editor.saving || board.isTotalPending }}
      footer={
        editor.values.isProposal ? (
          <Button
            label={marks > 0 ? t('review.open', { count: marks }) : t('review.check')}
            busy={board.analysing}
            onPress={() => setReviewing(true)}
            grow
          />
        ) : null
      }
      deletion={count && { label: t('delete.action'), onPress: () => remove(count) }}
    >
      <HivePicker label={term('record.hive')} options={hives} {...editor.bind('hiveId')} />
      <InstantField label={t('pulled')} notFuture {...editor.bind('at')} />
      <Row align="flex-start">
        <Column grow>
          <CountField label={t('days')} min={1} max={MAX_DROP_DAYS} {...editor.bind('days')} />
        </Column>
        <Column grow>
          <NumberField
            label={t('total')}
            whole
            usualMax={USUAL_MAX.mitesOnBoard}
            {...editor.bind('finalCount')}
            onChange={board.typeTotal}
          />
        </Column>
      </Row>
      <TotalNotes values={editor.values} board={board} />
      {level && (
        <Result form={editor} level={level} hasBees={hasBees || editor.values.hiveId !== hiveId} />
      )}
      {treated ? <Notice icon={EVENT_ICONS.treatment} message={t(`${treated}Treatment`)} /> : null}
      <Section title={t('photos')}>
        {photosError ? <Notice status="danger" message={photosError} /> : null}
        {board.photos.length === 0 && <PhotoGuide />}
        {board.photos.map((photo, index) => (
          <PhotoCard key={photo.key} photo={photo} number={index + 1} board={board} />
        ))}
        <PhotoButtons held={board.photos.length} inPieces onAdd={board.add} />
      </Section>
      {reviewing && <Review photos={board.photos} onConfirm={confirm} onClose={closeReview} />}
    </FormScreen>
  )
}
