import { isCounted, uncountedParts, type BoardPhoto } from '@broodbook/domain/varroa'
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
  Column,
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

interface Props {
  photo: BoardPhoto
  number: number
  board: Board
}

export function PhotoCard({ photo, number, board }: Props): ReactNode {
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
        <Column gap="hair" grow>
          <Text kind="small" tone="inkSoft">
            {t('photo.numbered', { number })}
          </Text>
          <Text kind="strong">
            {isCounted(photo) ? t('marked', { count: photo.marks.length }) : t('photo.uncounted')}
          </Text>
        </Column>
        <SyncChip id={photo.key} />
        <IconButton
          icon={Trash}
          tone="inkSoft"
          label={t('photo.remove')}
          disabled={board.analysing}
          onPress={remove.run}
        />
      </Row>
      {board.failures.has(photo.key) && !isCounted(photo) && (
        <AnalysisFailure error={board.failures.get(photo.key)} />
      )}
      {photo.doubt && <Notice status="attention" message={t(`doubt.${photo.doubt}`)} />}
      {uncountedParts(photo).length > 0 && (
        <Notice status="attention" message={t('photo.partUncounted')} />
      )}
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
                onPress={() => board.analyse(photo)}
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

function AnalysisFailure({ error }: { error: unknown }): ReactNode {
  const t = useText()
  const explain = useFailureText()
  const isNoBoard = error instanceof ServerError && error.code === 'no_board'
  return <Notice status="attention" message={isNoBoard ? t('noBoard') : explain(error)} />
}
