import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/core/ui'
import { JobSheet } from './JobSheet'
import { useText } from './useText'

export function YardWorkButton({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton icon={Ellipsis} label={t('title')} onPress={() => setOpen(true)} />
      {open && <JobSheet chosen={{ apiaryId }} onClose={() => setOpen(false)} />}
    </>
  )
}
