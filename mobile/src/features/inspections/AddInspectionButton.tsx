import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { readLocal } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Button } from '@/core/ui'
import { draftKey } from './inspectionValues'
import { useText } from './useText'

export function AddInspectionButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const key = draftKey(hiveId)
  const hasDraft = Boolean(useJournalQuery([key], (db) => readLocal(db, key)).data)
  return (
    <Button
      label={t(hasDraft ? 'continue' : 'add')}
      icon={hasDraft ? Pencil : Plus}
      onPress={() => router.navigate(routes.newInspection(hiveId))}
      grow
    />
  )
}
