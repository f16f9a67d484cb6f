import type { ReactNode } from 'react'
import { useEditor } from '@/core/forms'
import { Card, Notice, ToggleRow } from '@/core/ui'
import { recordDeath } from './colonyChanges'
import { EventForm } from './EventForm'
import { deathSchema, emptyDetails } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function DeathForm({ hive, openTasks }: Surroundings): ReactNode {
  const t = useText()
  const editor = useEditor({
    schema: deathSchema,
    initial: { ...emptyDetails(), dropTasks: false },
    messages: { before_queen: t('beforeQueen') },
    write: (writer, death) => recordDeath(writer, hive, death),
  })
  return (
    <EventForm title={t('died.title')} hive={hive} editor={editor}>
      <Notice message={t('died.effect', { name: hive.name })} />
      {openTasks > 0 && (
        <Card flush>
          <ToggleRow
            title={t('died.dropTasks', { count: openTasks })}
            {...editor.bind('dropTasks')}
          />
        </Card>
      )}
    </EventForm>
  )
}
