import type { LucideIcon, LucideProps } from 'lucide-react-native'
import { forwardRef } from 'react'
import Svg, { Path } from 'react-native-svg'

const SKEP =
  'M4 21v-6c0-7 3-12 8-12s8 5 8 12v6M2 21h20M6 7.5h12M4.2 12h15.6M4 16.5h3M17 16.5h3M10 21v-2a2 2 0 0 1 4 0v2'

/** A skep, drawn on Lucide's grid, since Lucide has no hive. */
export const HiveIcon: LucideIcon = forwardRef<Svg, LucideProps>(function HiveIcon(
  { color, size },
  ref,
) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={SKEP}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
})
