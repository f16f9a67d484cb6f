import ImageOff from 'lucide-react-native/icons/image-off'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { Image, Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ResumableZoom } from 'react-native-zoom-toolkit'
import { useCommonText } from '@/core/i18n'
import { space, useColors } from '@/core/theme'
import { IconButton, Prompt, Row, Spinner, Text } from '@/core/ui'
import { useText } from './locales'
import { usePhotoUri } from './usePhotoUri'

interface Props {
  photoKey: string
  title: string
  onClose(): void
  onRemove?(): void
}

export function PhotoViewer({ photoKey, title, onClose, onRemove }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { page } = useColors()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{ flex: 1, backgroundColor: page, paddingTop: top, paddingBottom: bottom }}
      >
        <Row style={{ padding: space.xxs }}>
          <IconButton icon={X} label={common('close')} onPress={onClose} />
          <Text kind="lead" role="heading" grow>
            {title}
          </Text>
          {onRemove && (
            <IconButton icon={Trash} tone="danger" label={t('remove')} onPress={onRemove} />
          )}
        </Row>
        <ZoomablePhoto photoKey={photoKey} title={title} />
      </GestureHandlerRootView>
    </Modal>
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
        <Image source={{ uri }} alt={title} resizeMode="contain" style={{ width, height }} />
      </ResumableZoom>
    </View>
  )
}
