import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSyncMark } from '@/core/records'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon, Touchable } from '@/core/ui'
import { usePhotoUri } from './usePhotoUri'
import { useText } from './useText'

interface Props {
  photoKey: string
  label: string
  /** Without it, the thumbnail is a small picture for the inside of a card. */
  onPress?(): void
}

export function Thumbnail({ photoKey, label, onPress }: Props): ReactNode {
  const t = useText()
  const colors = useColors()
  const { data: uri, isError } = usePhotoUri(photoKey)
  const mark = useSyncMark(photoKey)
  const side = onPress ? size.thumbnail : size.row
  const frame = {
    'aria-label': mark ? `${label}, ${t(mark)}` : label,
    style: [styles.frame, { width: side, height: side, backgroundColor: colors.raised }],
  }
  const picture = (
    <>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
      {isError && <Icon of={ImageOff} tone="inkQuiet" />}
      {mark && (
        <View style={[styles.badge, { backgroundColor: colors.card }]}>
          {mark === 'failed' ? (
            <Icon of={CloudAlert} tone="danger" size="iconSmall" />
          ) : (
            <Icon of={CloudUpload} tone="inkSoft" size="iconSmall" />
          )}
        </View>
      )}
    </>
  )
  if (!onPress)
    return (
      <View {...frame} role="img">
        {picture}
      </View>
    )
  return (
    <Touchable {...frame} onPress={onPress}>
      {picture}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.m,
  },
  badge: {
    position: 'absolute',
    right: space.xxs,
    bottom: space.xxs,
    padding: space.xxs,
    borderRadius: corner.pill,
  },
})
