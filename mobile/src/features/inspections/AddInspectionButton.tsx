import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Button } from '@/core/ui'
import { draftKey, readDraft } from './draft'
import { useText } from './useText'

export function AddInspectionButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const draft = useJournalQuery([draftKey(hiveId)], (db) => readDraft(db, hiveId)).data
  return (
    <Button
      label={t(draft ? 'continue' : 'add')}
      icon={draft ? Pencil : Plus}
      onPress={() => router.navigate(routes.newInspection(hiveId))}
      grow
    />
  )
}
