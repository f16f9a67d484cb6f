import { MARK_PATH } from '@broodbook/domain/brand'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { size as sizes, useColors } from '@/core/theme'

export function Logo({ size = sizes.row }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_PATH} fill={useColors().action} fillRule="evenodd" />
      </Svg>
    </View>
  )
}
