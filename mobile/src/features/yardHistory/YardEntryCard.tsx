import { feedName } from '@broodbook/domain/feeding'
import { byHiveName } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import type { YardEntry } from '@broodbook/domain/yardHistory'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import Bug from 'lucide-react-native/icons/bug'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactNode } from 'react'
import { CHANGE_ICONS, EVENT_ICONS, useNameList } from '@/core/events'
import { useHoneyWording } from '@/core/honey'
import { useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard } from '@/core/records'
import { useText } from './useText'

const MAX_NAMES = 12
const WORK_ICONS = { inspection: ClipboardCheck, boxChange: Layers, miteWash: Bug }

export function YardEntryCard({ entry }: { entry: YardEntry }): ReactNode {
  const t = useText()
  const term = useTerms()
  const { say, amountOf, nameOfLot } = useHoneyWording()
  const namesOf = useNameList(MAX_NAMES)

  if (entry.type === 'note') {
    const { id, note, photoKeys } = entry.note
    return (
      <RecordCard
        record={{ type: 'apiaryNote', id }}
        icon={EVENT_ICONS.note}
        title={term('eventKind.note')}
        when={entry.at}
        note={note}
      >
        <PhotoStrip photoKeys={photoKeys} />
      </RecordCard>
    )
  }
  if (entry.type === 'work') {
    const { type, kind = 'note', product, feedType } = entry.work
    return (
      <RecordCard
        record={entry.work}
        icon={type === 'event' ? EVENT_ICONS[kind] : WORK_ICONS[type]}
        title={term(type === 'event' ? `eventKind.${kind}` : `record.${type}`)}
        when={entry.at}
        summary={dotted(
          say('hives', { count: entry.hives.length }),
          product,
          feedType && feedName(feedType, term),
        )}
        note={namesOf(byHiveName(entry.hives))}
      />
    )
  }
  if (entry.type === 'honey') {
    const { portions } = entry
    const lots = uniq(compact(portions.map(({ lot }) => lot)))
    const record = lots[0] ? ({ type: 'honeyLot', id: lots[0].id } as const) : portions[0]
    return (
      record && (
        <RecordCard
          record={record}
          icon={EVENT_ICONS.harvest}
          title={t('honey')}
          when={entry.at}
          summary={dotted(amountOf(portions), ...lots.map(nameOfLot))}
          note={namesOf(byHiveName(portions))}
        />
      )
    )
  }
  const { from, to, hives } = entry.movement
  const other = entry.type === 'arrival' ? from : to
  return (
    hives[0] && (
      <RecordCard
        record={{ type: 'hive', id: hives[0].id }}
        icon={CHANGE_ICONS.moved}
        title={t(entry.type, { count: hives.length, apiary: other.name })}
        when={entry.at}
        note={namesOf(hives)}
      />
    )
  )
}
