import { EVENT_KINDS } from '@broodbook/domain/records'
import { router, type Href } from 'expo-router'
import Bug from 'lucide-react-native/icons/bug'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Layers from 'lucide-react-native/icons/layers'
import { useState, type ReactNode } from 'react'
import { useBoxText } from '@/core/boxes'
import { EVENT_ICONS } from '@/core/events'
import { useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Button, Card, MenuRow, Sheet } from '@/core/ui'
import { useText } from './useText'

export function AddEventButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const term = useTerms()
  const boxText = useBoxText()
  const [open, setOpen] = useState(false)

  function go(route: Href): void {
    setOpen(false)
    router.navigate(route)
  }

  return (
    <>
      <Button label={t('add')} look="secondary" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('whatHappened')} onClose={() => setOpen(false)}>
          <Card flush>
            {EVENT_KINDS.map((kind) => (
              <MenuRow
                key={kind}
                icon={EVENT_ICONS[kind]}
                title={term(`eventKind.${kind}`)}
                detail={kind === 'colonyChange' ? t('means.colonyChange') : undefined}
                onPress={() => go(routes.newEvent(hiveId, kind))}
              />
            ))}
            <MenuRow
              icon={Layers}
              title={boxText('title')}
              onPress={() => go(routes.newBoxChange(hiveId))}
            />
            <MenuRow
              icon={Bug}
              title={term('record.varroaCount')}
              detail={t('means.varroaCount')}
              onPress={() => go(routes.newVarroaCount(hiveId))}
            />
            <MenuRow
              icon={FlaskConical}
              title={term('record.miteWash')}
              detail={t('means.miteWash')}
              onPress={() => go(routes.newMiteWash(hiveId))}
            />
          </Card>
        </Sheet>
      )}
    </>
  )
}
