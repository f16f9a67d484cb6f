import { router, type Href } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import ListChecks from 'lucide-react-native/icons/list-checks'
import QrCode from 'lucide-react-native/icons/qr-code'
import Truck from 'lucide-react-native/icons/truck'
import { useState, type ReactNode } from 'react'
import { EVENT_ICONS } from '@/core/events'
import { routes } from '@/core/navigation'
import { Card, IconButton, MenuRow, Sheet } from '@/core/ui'
import { JOBS } from './jobs'
import { useText } from './useText'

const ICONS = { ...EVENT_ICONS, move: Truck, flag: Flag, task: ListChecks }

export function YardWorkButton({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)

  function go(route: Href): void {
    setOpen(false)
    router.navigate(route)
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('title')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          <Card flush>
            {JOBS.map((job) => (
              <MenuRow
                key={job}
                icon={ICONS[job]}
                title={t(`job.${job}`)}
                onPress={() => go(routes.batch(apiaryId, job))}
              />
            ))}
            <MenuRow
              icon={QrCode}
              title={t('labels')}
              onPress={() => go(routes.labels(apiaryId))}
            />
          </Card>
        </Sheet>
      )}
    </>
  )
}
