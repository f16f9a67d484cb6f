import { isCounted, type BoardPhoto } from '@broodbook/domain/varroa'
import Pointer from 'lucide-react-native/icons/pointer'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { ServerError } from '@/core/api'
import { useFailureText } from '@/core/i18n'
import { SyncChip } from '@/core/records'
import { corner } from '@/core/theme'
import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  Spinner,
  Text,
  Touchable,
  useAction,
  useConfirmDelete,
} from '@/core/ui'
import { MarkedPicture } from './MarkedPicture'
import { Marker } from './Marker'
import type { Board } from './useBoard'
import { usePicture } from './usePicture'
import { useText } from './useText'

export function PhotoCard({ photo, board }: { photo: BoardPhoto; board: Board }): ReactNode {
  const t = useText()
  const confirmDelete = useConfirmDelete()
  const picture = usePicture(photo.key)
  const [marking, setMarking] = useState(false)

  const remove = useAction(async () => {
    if (await confirmDelete({ title: t('photo.removeQuestion') })) board.remove(photo)
  })

  return (
    <Card>
      <Row>
        <Text kind="strong" grow>
          {isCounted(photo) ? t('marked', { count: photo.marks.length }) : t('photo.uncounted')}
        </Text>
        <SyncChip id={photo.key} />
        <IconButton
          icon={Trash}
          tone="inkSoft"
          label={t('photo.remove')}
          disabled={board.analysing}
          onPress={remove.run}
        />
      </Row>
      {board.failed?.key === photo.key && <AnalysisFailure error={board.failed.error} />}
      {picture === 'loading' && <Spinner />}
      {picture === 'missing' && <Notice message={t('photo.missing')} />}
      {typeof picture === 'object' && (
        <>
          <Touchable
            aria-label={t('photo.open')}
            disabled={board.analysing}
            onPress={() => setMarking(true)}
            style={{ borderRadius: corner.s }}
          >
            <MarkedPicture photo={photo} picture={picture} />
          </Touchable>
          <Row gap="xs" wrap>
            {!isCounted(photo) && (
              <Button
                label={t('photo.find')}
                icon={ScanSearch}
                look="secondary"
                busy={board.analysing}
                onPress={() => board.analyse([photo.key])}
                grow
              />
            )}
            <Button
              label={t(isCounted(photo) ? 'photo.correct' : 'photo.mark')}
              icon={Pointer}
              look="secondary"
              disabled={board.analysing}
              onPress={() => setMarking(true)}
              grow
            />
          </Row>
          {marking && (
            <Marker
              photo={photo}
              picture={picture}
              onChange={(marked) =>
                board.setPhotos(board.photos.map((one) => (one.key === marked.key ? marked : one)))
              }
              onClose={() => setMarking(false)}
            />
          )}
        </>
      )}
    </Card>
  )
}

function AnalysisFailure({ error }: { error: Error }): ReactNode {
  const t = useText()
  const explain = useFailureText()
  const isNoBoard = error instanceof ServerError && error.code === 'no_board'
  return <Notice status="attention" message={isNoBoard ? t('noBoard') : explain(error)} />
}
