import { LIMITS } from '@broodbook/domain/records'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useDraftKey, useFieldAction } from '@/core/forms'
import { useServices, type PickedPhoto } from '@/core/services'
import { useAccount } from '@/core/session'
import { Button, Notice, Row } from '@/core/ui'
import { keepPhotos, type KeptPhoto } from './keepPhotos'
import { RecoveredPhotos } from './RecoveredPhotos'
import { noteCameraOpenFor } from './recovery'
import { useText } from './useText'

interface Props {
  /** How many photos the record has. */
  held: number
  onAdd(photos: KeptPhoto[]): void
  /** Also keeps each photo's sharper pieces, which the form must release when it is done. */
  inPieces?: boolean
  /** Tells apart a form's sets of photos, for one that was taken as Android ended the app. */
  name?: string
}

/** Takes or chooses photos, and keeps them in the account's folder under new keys. */
export function PhotoButtons({ held, onAdd, name, inPieces = false }: Props): ReactNode {
  const t = useText()
  const { photoPicker, newId } = useServices()
  const { journal, photos } = useAccount()
  const [cameraDenied, setCameraDenied] = useState(false)
  const formKey = useDraftKey()
  const draftKey = formKey && name ? `${formKey} ${name}` : formKey
  const room = LIMITS.photosPerRecord - held

  // The keeper may type on while photos are shrunk, and an older `onAdd` would undo that.
  const latestOnAdd = useRef(onAdd)
  useEffect(() => {
    latestOnAdd.current = onAdd
  })

  async function keep(picked: PickedPhoto[]): Promise<void> {
    const kept = await keepPhotos(photos, picked.slice(0, room), newId)
    if (kept.length > 0) latestOnAdd.current(kept)
  }

  const take = useFieldAction(async () => {
    await noteCameraOpenFor(journal, draftKey, { inPieces })
    const taken = await photoPicker.take({ inPieces })
    setCameraDenied(taken === 'denied')
    if (taken !== 'denied') await keep(taken)
  })
  const choose = useFieldAction(async () => keep(await photoPicker.choose(room, { inPieces })))

  if (room <= 0) return <Notice message={t('full')} />
  return (
    <>
      {draftKey ? <RecoveredPhotos draftKey={draftKey} onAdd={onAdd} /> : null}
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
