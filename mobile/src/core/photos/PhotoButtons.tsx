import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useState, type ReactNode } from 'react'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { Button, Notice, Row, useAction } from '@/core/ui'
import { useText } from './locales'

interface Props {
  /** How many more photos may be added. */
  room: number
  onAdd(keys: string[]): void
}

/** Takes or chooses photos, and keeps them in the account's folder under new keys. */
export function PhotoButtons({ room, onAdd }: Props): ReactNode {
  const t = useText()
  const { photoPicker, newId } = useServices()
  const { photos } = useAccount()
  const [cameraDenied, setCameraDenied] = useState(false)

  async function keep(uris: string[]): Promise<void> {
    const added = uris.slice(0, room).map((uri) => ({ uri, key: newId() }))
    for (const { key, uri } of added) await photos.keep(key, uri)
    if (added.length > 0) onAdd(added.map(({ key }) => key))
  }

  const take = useAction(async () => {
    const taken = await photoPicker.take()
    setCameraDenied(taken === 'denied')
    if (taken !== 'denied') await keep(taken)
  })
  const choose = useAction(async () => keep(await photoPicker.choose(room)))

  if (room <= 0) return <Notice message={t('full')} />
  return (
    <>
      {cameraDenied && <Notice status="attention" message={t('cameraDenied')} />}
      <Row gap="xs" wrap>
        <Button
          label={t('take')}
          icon={Camera}
          look="secondary"
          busy={take.busy}
          disabled={choose.busy}
          onPress={take.run}
          grow
        />
        <Button
          label={t('choose')}
          icon={Images}
          look="secondary"
          busy={choose.busy}
          disabled={take.busy}
          onPress={choose.run}
          grow
        />
      </Row>
    </>
  )
}
