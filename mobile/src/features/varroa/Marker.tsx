import { toggleMark, type BoardPhoto } from '@broodbook/domain/varroa'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit'
import { useCommonText } from '@/core/i18n'
import { FullDetail } from '@/core/photos'
import { space } from '@/core/theme'
import { Button, Cover, IconButton, Text } from '@/core/ui'
import { MarkedPicture, ringRadiusOn } from './MarkedPicture'
import type { Picture } from './usePicture'
import { useText } from './useText'

const MOST_ZOOM = 12

interface Props {
  photo: BoardPhoto
  picture: Picture
  onChange(photo: BoardPhoto): void
  onClose(): void
}

export function Marker({ photo, picture, onChange, onClose }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const zoom = useRef<ResumableZoomRefType>(null)
  const [width, setWidth] = useState(0)
  const aspect = picture.width / picture.height

  function tap({ x, y }: { x: number; y: number }): void {
    const spot = { x: x / width, y: (y * aspect) / width }
    onChange(toggleMark(photo, spot, ringRadiusOn(photo), aspect))
  }

  const zoomBy = (factor: number): void =>
    zoom.current?.zoom(zoom.current.getState().scale * factor)

  return (
    <Cover
      title={t('marked', { count: photo.marks.length })}
      onClose={onClose}
      actions={
        <>
          <IconButton
            icon={ZoomOut}
            label={t('marker.zoomOut')}
            onPress={() => zoomBy(0.5)}
            repeats
          />
          <IconButton icon={ZoomIn} label={t('marker.zoomIn')} onPress={() => zoomBy(2)} repeats />
        </>
      }
      footer={<Button label={common('done')} onPress={onClose} grow />}
    >
      <View
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent: { layout } }) =>
          setWidth(Math.min(layout.width, layout.height * aspect))
        }
      >
        <ResumableZoom ref={zoom} maxScale={MOST_ZOOM} onTap={tap}>
          <FullDetail width={width} height={width / aspect} pixelsWide={picture.width}>
            <MarkedPicture photo={photo} picture={picture} />
          </FullDetail>
        </ResumableZoom>
      </View>
      <Text kind="small" tone="inkSoft" centered style={{ padding: space.s }}>
        {t('marker.hint')}
      </Text>
    </Cover>
  )
}
