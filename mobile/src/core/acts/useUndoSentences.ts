import { hiveIdOf, type Member, type RecordEdit, type Undo } from '@broodbook/domain/acts'
import { isLiving } from '@broodbook/domain/hives'
import { dateOf, photoKeysOf, type Hive } from '@broodbook/domain/records'
import { compact } from 'es-toolkit/array/compact'
import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { uniq } from 'es-toolkit/array/uniq'
import { useNameList } from '@/core/events'
import { useFormats, useTerms } from '@/core/i18n'
import { useEntryTitle } from './useEntryTitle'
import { useText } from './useText'

const MAX_NAMES = 8

type Phrase = Parameters<ReturnType<typeof useText>>[0]

/** A phrase with its values, but for the hives' names. */
type Wording = [Phrase, Record<string, string | number>?]

type Said = Wording | false | undefined

interface Statement {
  said: Wording
  hive: Hive | undefined
}

/** What an undo will do, a sentence each. One that holds for many hives is said once. */
export function useUndoSentences(): (undo: Undo) => string[] {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const titleOf = useEntryTitle()
  const namesOf = useNameList(MAX_NAMES)

  function ofStatus(hive: Hive, status: Hive['status'], { setting }: Undo): Said {
    if (isLiving(status) && !isLiving(hive.status)) return ['will.live']
    const followsItsQueens =
      isLiving(status) && setting.queens.some(({ hiveId }) => hiveId === hive.id)
    return !followsItsQueens && ['will.mark', { status: term(`hiveStatus.${status}`) }]
  }

  function ofEdit({ type, record, fields }: RecordEdit, undo: Undo): Said[] {
    if (type === 'queenObservation') return [['will.keepObservations']]
    if (type === 'queen' && fields.endedOn !== undefined) {
      const date = fields.endedOn && format.date(fields.endedOn)
      return [
        date
          ? ['will.reignUntil', { year: record.year, date }]
          : ['will.reign', { year: record.year }],
      ]
    }
    if (type === 'task' && fields.doneAt === null)
      return [['will.reopenTask', { title: record.title }]]
    if (type !== 'hive') return []
    const apiary = undo.setting.apiaries.find(({ id }) => id === fields.apiaryId)
    return [
      fields.status && ofStatus(record, fields.status, undo),
      apiary && ['will.moveBack', { apiary: apiary.name }],
      fields.name !== undefined && ['will.rename', { name: fields.name }],
      fields.flag && ['will.flag'],
      fields.emptyKg === null && ['will.dropEmptyWeight'],
    ]
  }

  function ofRemoval(member: Member, removed: Set<string>, goingBack: Set<string>): Said[] {
    const { type, record } = member
    if (type === 'hive') return [['will.deleteHive']]
    if (type === 'apiary') return [['will.deleteApiary', { name: record.name }]]
    if (type === 'queen')
      return [!removed.has(record.hiveId) && ['will.deleteQueen', { year: record.year }]]
    if (type === 'task') return [['will.deleteTask', { title: record.title }]]
    const hasContent = ('note' in record && record.note !== '') || photoKeysOf(record).length > 0
    return [
      ['will.deleteEntry', { title: titleOf(member), date: format.date(dateOf(type, record)) }],
      hasContent && ['will.deleteContent'],
      type === 'event' && record.kind === 'treatment' && ['will.leaveRegister'],
      type === 'event' &&
        record.change === 'moved' &&
        !goingBack.has(record.hiveId) && ['will.stand'],
    ]
  }

  function ofKept({ type, record }: Member): Said[] {
    return [
      type === 'hive' && ['will.keepHive'],
      type === 'queen' && ['will.keepQueen', { year: record.year }],
      type === 'task' && ['will.keepTask', { title: record.title }],
    ]
  }

  return (undo) => {
    const hives = keyBy(undo.setting.hives, ({ id }) => id)
    const removed = new Set(undo.removals.map(({ record }) => record.id))
    const goingBack = new Set(
      undo.edits.filter(({ fields }) => 'apiaryId' in fields).map(({ record }) => record.id),
    )
    const about = (member: Member, all: Said[]): Statement[] =>
      compact(all).map((said) => ({ said, hive: hives[hiveIdOf(member) ?? ''] }))
    const statements = [
      ...undo.edits.flatMap((edit) => about(edit, ofEdit(edit, undo))),
      ...undo.removals.flatMap((member) => about(member, ofRemoval(member, removed, goingBack))),
      ...undo.kept.flatMap((member) => about(member, ofKept(member))),
    ]
    return Object.values(groupBy(statements, ({ said }) => JSON.stringify(said))).flatMap(
      (alike) => {
        const concerned = uniq(compact(alike.map(({ hive }) => hive)))
        const [phrase, values] = alike[0]?.said ?? []
        return phrase
          ? t(phrase, { ...values, names: namesOf(concerned), count: concerned.length })
          : []
      },
    )
  }
}
