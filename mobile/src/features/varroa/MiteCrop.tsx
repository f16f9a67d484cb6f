import type { BoardPhoto } from '@broodbook/domain/varroa'
import type { FoundMite } from '@broodbook/domain/varroaAnalysis'
import { skipToken, useQuery } from '@tanstack/react-query'
import { clamp } from 'es-toolkit/math/clamp'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Image, StyleSheet } from 'react-native'
import { useServices, type Square } from '@/core/services'
import { corner, useColors } from '@/core/theme'
import { Icon, Touchable } from '@/core/ui'
import { miteLengthOn, usePicture, type Picture } from './usePicture'

const MITES_ACROSS = 3

function squareAround({ x, y }: FoundMite, photo: BoardPhoto, { width, height }: Picture): Square {
  const side = Math.min(Math.ceil(miteLengthOn(photo) * width * MITES_ACROSS), width, height)
  return {
    left: clamp(Math.round(x * width - side / 2), 0, width - side),
    top: clamp(Math.round(y * height - side / 2), 0, height - side),
    side,
  }
}

/** All the crops of a photo are cut together, and its tiles share them. */
function useCrops(photo: BoardPhoto): string[] | undefined {
  const { crop } = useServices()
  const picture = usePicture(photo.key)
  return useQuery({
    queryKey: ['crops', photo.key],
    queryFn:
      typeof picture === 'object'
        ? () =>
            crop(
              picture.uri,
              photo.marks.map((mark) => squareAround(mark, photo, picture)),
            )
        : skipToken,
  }).data
}

interface Props {
  photo: BoardPhoto
  /** Which of the photo's marks. */
  index: number
  label: string
  rejected: boolean
  onPress(): void
}

export function MiteCrop({ photo, index, label, rejected, onPress }: Props): ReactNode {
  const colors = useColors()
  const uri = useCrops(photo)?.[index]
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={!rejected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: rejected ? colors.dangerTint : colors.raised }]}
    >
      {uri ? (
        <Image source={{ uri }} style={[StyleSheet.absoluteFill, rejected && styles.faded]} />
      ) : null}
      {rejected && <Icon of={X} tone="danger" size="iconLarge" />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.m,
  },
  faded: { opacity: 0.2 },
})
