import ScanLine from 'lucide-react-native/icons/scan-line'
import { useRef, useState, type ReactNode } from 'react'
import { openRecord } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { Column, Cover, IconButton, Notice, showToast, useAction } from '@/core/ui'
import { readLabel } from './labelCode'
import { useText } from './useText'

const openHive = (id: string): void => openRecord({ type: 'hive', id })

export function ScanButton({ onHive = openHive }: { onHive?(hiveId: string): void }): ReactNode {
  const t = useText()
  const { scanner } = useServices()
  const [open, setOpen] = useState(false)

  const start = useAction(async () => {
    if (await scanner.askPermission()) setOpen(true)
    else showToast({ text: t('denied'), failure: true })
  })

  function found(hiveId: string): void {
    setOpen(false)
    onHive(hiveId)
  }

  return (
    <>
      <IconButton icon={ScanLine} label={t('scan')} onPress={start.run} />
      {open && <Scanning onHive={found} onClose={() => setOpen(false)} />}
    </>
  )
}

function Scanning({
  onHive,
  onClose,
}: {
  onHive(hiveId: string): void
  onClose(): void
}): ReactNode {
  const t = useText()
  const { scanner, haptic } = useServices()
  const { journal } = useAccount()
  const [message, setMessage] = useState<'aim' | 'foreign' | 'unknown'>('aim')
  // The camera reports a code many times a second.
  const lastCode = useRef('')

  const scan = useAction(async (code: string) => {
    if (code === lastCode.current) return
    lastCode.current = code
    const scanned = await journal.read((db) => readLabel(db, code))
    if ('problem' in scanned) return setMessage(scanned.problem)
    haptic()
    onHive(scanned.hiveId)
  })

  return (
    <Cover
      title={t('scan')}
      onClose={onClose}
      footer={
        <Column grow>
          <Notice
            icon={ScanLine}
            status={message === 'aim' ? undefined : 'attention'}
            message={t(message)}
          />
        </Column>
      }
    >
      <scanner.Viewfinder onScan={scan.run} />
    </Cover>
  )
}
