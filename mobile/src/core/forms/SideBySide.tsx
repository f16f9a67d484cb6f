import { Children, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { size, space } from '@/core/theme'
import { Row } from '@/core/ui'

/** Steppers, with as many in a row as leave each of their buttons its size. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = size.touch * 2 + space.xl * 2 * useWindowDimensions().fontScale
  return (
    <Row align="flex-end" style={{ rowGap: space.gap }} wrap>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexBasis }}>{field}</View>
      ))}
    </Row>
  )
}
