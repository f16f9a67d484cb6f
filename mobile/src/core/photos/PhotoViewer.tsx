import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ImageOff from 'lucide-react-native/icons/image-off'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { Image, View } from 'react-native'
import { ResumableZoom } from 'react-native-zoom-toolkit'
import { useCommonText } from '@/core/i18n'
import { Cover, IconButton, Prompt, Spinner } from '@/core/ui'
import { FullDetail } from './FullDetail'
import { usePhotoUri } from './usePhotoUri'
import { useText } from './useText'

interface Props {
  photoKey: string
  title: string
  onClose(): void
  /** Goes to the photo before or after. */
  onStep?(by: -1 | 1): void
  onRemove?(): void
}

export function PhotoViewer({ photoKey, title, onClose, onStep, onRemove }: Props): ReactNode {
  const t = useText()
  return (
    <Cover
      title={title}
      onClose={onClose}
      actions={
        <>
          {onStep && (
            <IconButton
              icon={ChevronLeft}
              label={t('previous')}
              onPress={() => onStep(-1)}
              repeats
            />
          )}
          {onStep && (
            <IconButton icon={ChevronRight} label={t('next')} onPress={() => onStep(1)} repeats />
          )}
          {onRemove && (
            <IconButton icon={Trash} tone="danger" label={t('remove')} onPress={onRemove} />
          )}
        </>
      }
    >
      <ZoomablePhoto key={photoKey} photoKey={photoKey} title={title} />
    </Cover>
  )
}

function ZoomablePhoto({ photoKey, title }: Pick<Props, 'photoKey' | 'title'>): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { data: uri, isFetching, refetch } = usePhotoUri(photoKey)
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 })

  if (!uri && isFetching) return <Spinner />
  if (!uri) {
    const action = { label: common('retry'), onPress: () => void refetch() }
    return (
      <Prompt
        icon={ImageOff}
        title={t('missing.title')}
        message={t('missing.message')}
        action={action}
      />
    )
  }
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <ResumableZoom>
        <FullDetail width={width} height={height} pixelsWide={MAX_PHOTO_SIDE}>
          <Image
            source={{ uri }}
            accessible
            aria-label={title}
            resizeMode="contain"
            style={{ flex: 1 }}
          />
        </FullDetail>
      </ResumableZoom>
    </View>
  )
}
