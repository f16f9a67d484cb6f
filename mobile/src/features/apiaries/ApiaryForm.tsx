import type { Apiary } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { FormScreen, TextField, useEditor } from '@/core/forms'
import { draftKeyOf, findRecord, hives } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useAccount, useJournalSnapshot } from '@/core/session'
import { Loaded, showToast, useAction } from '@/core/ui'
import { apiarySchema, apiaryValues } from './apiaryValues'
import { LocationFields } from './LocationFields'
import { NameInUse } from './NameInUse'
import { PutAwayRow } from './PutAway'
import { useText } from './useText'
import { WinterFields } from './WinterFields'

export function EditApiaryScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => findRecord(db, 'apiary', apiaryId))
  return <Loaded query={query}>{(apiary) => <ApiaryForm apiary={apiary} />}</Loaded>
}

export function ApiaryForm({ apiary }: { apiary?: Apiary }): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const editor = useEditor({
    schema: apiarySchema,
    initial: apiaryValues(apiary),
    draftKey: apiary ? null : draftKeyOf('apiary', 'new'),
    async write(writer, values) {
      if (apiary) await writer.edit('apiary', apiary, values)
      else await writer.create('apiary', { ...values, createdAt: new Date().toISOString() })
    },
  })

  const remove = useAction(async ({ id, name }: Apiary) => {
    const count = await journal.read((db) => db.$count(hives, eq(hives.apiaryId, id)))
    if (count > 0) return showToast({ text: t('delete.blocked', { count }), failure: true })
    editor.remove(
      { title: t('delete.title', { name }), message: t('delete.message') },
      (writer) => writer.remove('apiary', id),
      () => router.dismissTo(routes.home),
    )
  })

  return (
    <FormScreen
      title={t(apiary ? 'edit' : 'new')}
      editor={editor}
      deletion={apiary && { label: t('delete.action'), onPress: () => remove.run(apiary) }}
    >
      <TextField label={t('form.name')} autoFocus={!apiary} {...editor.bind('name')} />
      <NameInUse name={editor.values.name} ownId={apiary?.id} />
      <LocationFields form={editor} />
      <TextField label={t('form.notes')} multiline {...editor.bind('notes')} />
      {apiary && <WinterFields form={editor} saved={apiaryValues(apiary)} />}
      {apiary && <PutAwayRow apiaryId={apiary.id} {...editor.bind('putAway')} />}
    </FormScreen>
  )
}
