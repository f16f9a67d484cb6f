import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { boxesOf } from '@/core/data'
import { useColors } from '@/core/theme'
import { SKETCH, stackOf } from './stackOf'
import type { YardHive } from './useYard'

const { width: WIDTH, height: HEIGHT, board: BOARD, gap: GAP } = SKETCH
const ENTRANCE = { width: 10, height: 5 }

/** A hive as it stands. Until its brood boxes have been counted, it has one pale box. */
export function HiveSketch({ hive }: { hive: YardHive }): ReactNode {
  const isLong = hive.type === 'topBar' && !hive.figures.supers?.value
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {isLong ? <TopBar hive={hive} /> : <Boxes hive={hive} />}
      </Svg>
    </View>
  )
}

function useBodyColor({ figures }: YardHive): string {
  const { action, edge } = useColors()
  return figures.broodBoxes ? action : edge
}

function Boxes({ hive }: { hive: YardHive }): ReactNode {
  const colors = useColors()
  const body = useBodyColor(hive)
  const { width, boxes, roofY } = stackOf(hive.type, boxesOf(hive.figures))
  const board = { width: width + GAP * 2, height: BOARD, fill: colors.inkQuiet }
  const floorY = HEIGHT - BOARD
  return (
    <>
      <Centred {...board} y={roofY} />
      {boxes.map(({ isSuper, ...box }) => (
        <Centred key={box.y} {...box} width={width} fill={isSuper ? colors.super : body} />
      ))}
      <Centred {...ENTRANCE} y={floorY - ENTRANCE.height} fill={colors.card} />
      <Centred {...board} y={floorY} />
    </>
  )
}

function Centred(shape: { y: number; width: number; height: number; fill: string }): ReactNode {
  return <Rect {...shape} x={(WIDTH - shape.width) / 2} rx={GAP} />
}

function TopBar({ hive }: { hive: YardHive }): ReactNode {
  const colors = useColors()
  return (
    <>
      <Path
        d="M2 32h36M13 52l-5 12M27 52l5 12"
        stroke={colors.inkQuiet}
        strokeWidth={BOARD}
        strokeLinecap="round"
      />
      <Path d="M2 35.5h36l-7 18h-22z" fill={useBodyColor(hive)} />
      <Circle cx={WIDTH / 2} cy={47} r={GAP} fill={colors.card} />
    </>
  )
}
