import { dotted } from '@broodbook/domain/language'
import { blankDetails, completionOf } from '@broodbook/domain/register'
import { difference } from 'es-toolkit/array/difference'
import { uniq } from 'es-toolkit/array/uniq'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { emptyWork, workFields } from '@/core/data'
import { DetailField } from '@/core/events'
import { FormScreen, useEditor } from '@/core/forms'
import { useFormats } from '@/core/i18n'
import { findRecord } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalSnapshot } from '@/core/session'
import { Button, Card, Fold, Loaded, MenuRow, ToggleRow } from '@/core/ui'
import { readToComplete, type ToComplete } from './queries'
import { useText } from './useText'

const schema = workFields.extend({ withOtherPasses: z.boolean() })

export function CompleteScreen({ eventId }: { eventId: string }): ReactNode {
  const query = useJournalSnapshot([eventId], (db) => readToComplete(db, eventId))
  return <Loaded query={query}>{(found) => <CompleteForm {...found} />}</Loaded>
}

/** Asks only for what an act lacks, once for all its hives. */
function CompleteForm({ first, entries, missing, otherPasses }: ToComplete): ReactNode {
  const t = useText()
  const format = useFormats()
  const editor = useEditor({
    schema,
    initial: { ...emptyWork('treatment'), at: first.at, withOtherPasses: true },
    draftKey: null,
    async write(writer, given) {
      for (const { id } of [...entries, ...(given.withOtherPasses ? otherPasses : [])]) {
        const current = await findRecord(writer.db, 'event', id)
        if (current) await writer.update('event', id, completionOf(current, given))
      }
    },
  })
  const count = entries.length
  const optional = difference(uniq(entries.flatMap(blankDetails)), missing)

  return (
    <FormScreen
      title={first.product ?? ''}
      subtitle={dotted(first.place.name, format.date(first.at))}
      editor={editor}
      footer={
        <Button
          label={t('saveFor', { count })}
          busy={editor.saving}
          onPress={() => editor.save()}
          grow
        />
      }
    >
      {missing.map((name) => (
        <DetailField key={name} name={name} form={editor} manyHives={count > 1} />
      ))}
      {optional.length > 0 && (
        <Fold title={t('moreDetails')}>
          {optional.map((name) => (
            <DetailField key={name} name={name} form={editor} />
          ))}
        </Fold>
      )}
      <Card flush>
        {otherPasses.length > 0 && (
          <ToggleRow
            title={t('otherPasses.title')}
            detail={t('otherPasses.detail')}
            {...editor.bind('withOtherPasses')}
          />
        )}
        <MenuRow
          title={t('wholeEntry')}
          onPress={() => router.replace(routes.event(first.id, { complete: '1' }))}
        />
      </Card>
    </FormScreen>
  )
}
