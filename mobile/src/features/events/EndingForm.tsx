import type { ReactNode } from 'react'
import type { z } from 'zod'
import { endColony, startAct } from '@/core/data'
import { useEditor } from '@/core/forms'
import { DeathCauseField } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { Notice } from '@/core/ui'
import { EventForm } from './EventForm'
import { emptyDetails, endingSchema } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function DeathForm(surroundings: Surroundings): ReactNode {
  return <EndingForm {...surroundings} change="died" />
}

export function SaleForm(surroundings: Surroundings): ReactNode {
  return <EndingForm {...surroundings} change="sold" />
}

function EndingForm({
  hive,
  openTasks,
  change,
}: Surroundings & { change: 'died' | 'sold' }): ReactNode {
  const t = useText()
  const initial: z.output<typeof endingSchema> = { ...emptyDetails(), deathCause: null }
  const editor = useEditor({
    schema: endingSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, change),
    write: (writer, details) =>
      endColony(startAct(writer), hive.id, change === 'died' ? 'dead' : 'sold', details),
  })
  return (
    <EventForm title={t(`${change}.title`)} hive={hive} editor={editor}>
      {change === 'died' && <DeathCauseField {...editor.bind('deathCause')} />}
      <Notice message={t(`${change}.effect`, { name: hive.name })} />
      {openTasks > 0 && <Notice message={t('hidesTasks', { count: openTasks })} />}
    </EventForm>
  )
}
