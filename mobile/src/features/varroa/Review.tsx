import { afterReview, countMarks, spotsOf, type BoardPhoto } from '@broodbook/domain/varroa'
import { chunk } from 'es-toolkit/array/chunk'
import { orderBy } from 'es-toolkit/array/orderBy'
import { partition } from 'es-toolkit/array/partition'
import { xor } from 'es-toolkit/array/xor'
import { range } from 'es-toolkit/math/range'
import { useState, type ReactNode } from 'react'
import { Button, Column, Cover, List, Row, SectionTitle, Text } from '@/core/ui'
import { MiteCrop } from './MiteCrop'
import { useCrops } from './useCrops'
import { useText } from './useText'

const COLUMNS = 4
const MAYBE_TITLE = 'maybeTitle'

interface Props {
  photos: BoardPhoto[]
  onConfirm(photos: BoardPhoto[]): void
  /** What was tapped so far is kept. */
  onClose(photos: BoardPhoto[]): void
}

interface Spot {
  id: string
  uri?: string
  confidence: number
  isMark: boolean
}

type Tile = Spot & { number: number }

const idOf = (photo: BoardPhoto, index: number): string => `${photo.key} ${index}`

function rowsOf(spots: Spot[], order: 'asc' | 'desc'): Tile[][] {
  const sorted = orderBy(spots, ['confidence'], [order])
  return chunk(
    sorted.map((spot, place) => ({ ...spot, number: place + 1 })),
    COLUMNS,
  )
}

/** Every mark magnified, the least certain first, and then the spots that may have been missed. */
export function Review({ photos, onConfirm, onClose }: Props): ReactNode {
  const t = useText()
  const crops = useCrops(photos)
  const [tapped, setTapped] = useState<string[]>([])
  const spots = photos.flatMap((photo, place) =>
    spotsOf(photo).map(({ confidence = 1 }, index) => ({
      id: idOf(photo, index),
      uri: crops[place]?.[index],
      confidence,
      isMark: index < photo.marks.length,
    })),
  )
  const [marks, maybe] = partition(spots, ({ isMark }) => isMark)
  const rows: (Tile[] | typeof MAYBE_TITLE)[] = rowsOf(marks, 'asc')
  if (maybe.length > 0) rows.push(MAYBE_TITLE, ...rowsOf(maybe, 'desc'))
  const reviewed = photos.map((photo) =>
    afterReview(photo, (index) => tapped.includes(idOf(photo, index))),
  )

  function tile({ id, uri, isMark, number }: Tile): ReactNode {
    const uncounted = isMark ? 'rejected' : 'offered'
    return (
      <MiteCrop
        key={id}
        uri={uri}
        label={t(isMark ? 'review.mite' : 'review.maybe', { number })}
        state={isMark === tapped.includes(id) ? uncounted : 'counted'}
        onPress={() => setTapped(xor(tapped, [id]))}
      />
    )
  }

  return (
    <Cover
      title={t('review.title')}
      onClose={() => onClose(reviewed)}
      footer={
        <Button
          label={t('review.confirm', { count: countMarks(reviewed) })}
          onPress={() => onConfirm(reviewed)}
          grow
        />
      }
    >
      <List
        header={marks.length > 0 && <Text tone="inkSoft">{t('review.hint')}</Text>}
        items={rows}
        getItemType={(row) => typeof row}
        keyOf={(row) => (row === MAYBE_TITLE ? row : row.map(({ id }) => id).join())}
        render={(row) =>
          row === MAYBE_TITLE ? (
            <Column gap="xs">
              <SectionTitle title={t('review.maybeTitle')} />
              <Text tone="inkSoft">{t('review.maybeHint')}</Text>
            </Column>
          ) : (
            <Row gap="gap">
              {row.map(tile)}
              {range(row.length, COLUMNS).map((column) => (
                <Column key={column} grow />
              ))}
            </Row>
          )
        }
      />
    </Cover>
  )
}
