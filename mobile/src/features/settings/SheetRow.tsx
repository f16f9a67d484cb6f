import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { Button, MenuRow, Sheet } from '@/core/ui'

interface Props {
  icon: LucideIcon
  title: string
  detail: string
  children: ReactNode
}

/** A row that opens a sheet, in which each choice takes effect at once. */
export function SheetRow({ children, ...row }: Props): ReactNode {
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  return (
    <>
      <MenuRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={close}>
          {children}
          <Button label={common('done')} look="secondary" onPress={close} />
        </Sheet>
      )}
    </>
  )
}
