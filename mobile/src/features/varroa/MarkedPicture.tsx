import { uncountedParts, type BoardPhoto } from '@broodbook/domain/varroa'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Svg, { Circle, Rect } from 'react-native-svg'
import { MITE_RING, useColors } from '@/core/theme'
import { miteLengthOn, type Picture } from './usePicture'

const SMALLEST_RING = 0.014

/** A ring's radius, as a fraction of the photo's width. */
export function ringRadiusOn(photo: BoardPhoto): number {
  return Math.max(miteLengthOn(photo), SMALLEST_RING)
}

/** Fills its parent's width. */
export function MarkedPicture({
  photo,
  picture,
}: {
  photo: BoardPhoto
  picture: Picture
}): ReactNode {
  const { uri, width, height } = picture
  const colors = useColors()
  const radius = ringRadiusOn(photo) * width
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: width / height, pointerEvents: 'none' }}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <Svg viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {uncountedParts(photo).map((part) => (
          <Rect
            key={`${part.left} ${part.top}`}
            x={part.left * width}
            y={part.top * height}
            width={part.width * width}
            height={part.height * height}
            fill={colors.attention}
            fillOpacity={0.35}
            stroke={colors.attention}
            strokeWidth={radius / 2}
          />
        ))}
        {photo.marks.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x * width}
            cy={y * height}
            r={radius}
            stroke={MITE_RING}
            strokeWidth={radius / 4}
            fill="none"
          />
        ))}
      </Svg>
    </View>
  )
}
