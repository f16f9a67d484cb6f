import type { ReactNode } from 'react'
import type { z } from 'zod'
import { useActText } from '@/core/acts'
import { restockHive, startAct } from '@/core/data'
import { useEditor } from '@/core/forms'
import { FoulbroodCheck, NewBeesField } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { Notice } from '@/core/ui'
import { EventForm } from './EventForm'
import { emptyDetails, restockSchema } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function RestockForm({ hive }: Surroundings): ReactNode {
  const t = useText()
  const say = useActText()
  const initial: z.output<typeof restockSchema> = { ...emptyDetails(), origin: 'nucleus' }
  const editor = useEditor({
    schema: restockSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, 'restocked'),
    write: (writer, details) => restockHive(startAct(writer), hive.id, details),
  })
  return (
    <EventForm title={t('restocked.title')} hive={hive} editor={editor}>
      <FoulbroodCheck apiaryIds={[hive.apiaryId]} />
      <NewBeesField {...editor.bind('origin')} />
      <Notice message={say('newLife', { name: hive.name })} />
    </EventForm>
  )
}
