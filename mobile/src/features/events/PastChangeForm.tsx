import { eventFields } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { editInAct, type PlacedHive } from '@/core/data'
import { CHANGE_ICONS, useChangeText } from '@/core/events'
import { useEditor } from '@/core/forms'
import { DeathCauseField, NewBeesField } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { Card, HiveIcon, MenuRow } from '@/core/ui'
import { EventForm } from './EventForm'
import { endingSchema } from './eventValues'
import type { SavedEvent } from './useSavedEvent'
import { useText } from './useText'

const schema = endingSchema.extend({ origin: eventFields.shape.origin })

interface Props {
  hive: PlacedHive
  saved: SavedEvent
  /** The other hive of a split or merge, unless it has been deleted. */
  other: PlacedHive | null
}

/** To change which hives or queens it was about, the keeper undoes it and enters it again. */
export function PastChangeForm({ hive, saved, other }: Props): ReactNode {
  const { event, scope } = saved
  const t = useText()
  const term = useTerms()
  const describe = useChangeText()
  const editor = useEditor({
    schema,
    initial: event,
    draftKey: null,
    write: (writer, details) => editInAct(writer, 'event', event, details, scope.value),
  })
  return (
    <EventForm title={term('eventKind.colonyChange')} hive={hive} editor={editor} saved={saved}>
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
            icon={HiveIcon}
            title={t('open', { name: other.name })}
            detail={other.apiaryName}
            onPress={() => openRecord({ type: 'hive', id: other.id })}
          />
        )}
      </Card>
      {event.change === 'died' && <DeathCauseField {...editor.bind('deathCause')} />}
      {event.change === 'restocked' && <NewBeesField {...editor.bind('origin')} />}
    </EventForm>
  )
}
