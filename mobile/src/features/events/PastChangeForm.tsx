import type { HiveEvent } from '@broodbook/domain/records'
import Archive from 'lucide-react-native/icons/archive'
import type { ReactNode } from 'react'
import type { PlacedHive } from '@/core/data'
import { CHANGE_ICONS, useChangeText } from '@/core/events'
import { useEditor } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { Card, MenuRow } from '@/core/ui'
import { EventForm } from './EventForm'
import { detailsSchema } from './eventValues'
import { useText } from './useText'

interface Props {
  hive: PlacedHive
  event: HiveEvent
  /** The other hive of a split or merge, unless it has been deleted. */
  other: PlacedHive | null
}

/** What a colony change did is done. Only its time, note and photos can be edited. */
export function PastChangeForm({ hive, event, other }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const describe = useChangeText()
  const editor = useEditor({
    schema: detailsSchema,
    initial: event,
    write: (writer, details) => writer.edit('event', event, details),
  })
  return (
    <EventForm title={term('eventKind.colonyChange')} hive={hive} editor={editor} event={event}>
      <Card flush>
        {event.change && (
          <MenuRow
            icon={CHANGE_ICONS[event.change]}
            title={term(`colonyChange.${event.change}`)}
            detail={describe(event)}
          />
        )}
        {other && (
          <MenuRow
            icon={Archive}
            title={t('open', { name: other.name })}
            detail={other.apiaryName}
            onPress={() => openRecord({ type: 'hive', id: other.id })}
          />
        )}
      </Card>
    </EventForm>
  )
}
