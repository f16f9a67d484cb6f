import type { BoardPhoto } from '@broodbook/domain/varroa'
import { chunk } from 'es-toolkit/array/chunk'
import { sortBy } from 'es-toolkit/array/sortBy'
import { xor } from 'es-toolkit/array/xor'
import { range } from 'es-toolkit/math/range'
import { useState, type ReactNode } from 'react'
import { Button, Column, Cover, List, Row, Text } from '@/core/ui'
import { MiteCrop } from './MiteCrop'
import { useText } from './useText'

const COLUMNS = 4

interface Props {
  photos: BoardPhoto[]
  onConfirm(photos: BoardPhoto[]): void
  onClose(): void
}

const idOf = (photo: BoardPhoto, index: number): string => `${photo.key} ${index}`

/** Every marked spot magnified, the least certain first. */
export function Review({ photos, onConfirm, onClose }: Props): ReactNode {
  const t = useText()
  const [rejected, setRejected] = useState<string[]>([])
  const marks = photos.flatMap((photo) =>
    photo.marks.map(({ confidence = 1 }, index) => ({ photo, index, confidence })),
  )
  const spots = sortBy(marks, ['confidence']).map(({ photo, index }, place) => ({
    photo,
    index,
    id: idOf(photo, index),
    label: t('review.mite', { number: place + 1 }),
  }))

  const withoutRejected = (photo: BoardPhoto): BoardPhoto => ({
    ...photo,
    marks: photo.marks.filter((_mark, index) => !rejected.includes(idOf(photo, index))),
  })

  return (
    <Cover
      title={t('review.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('review.confirm', { count: spots.length - rejected.length })}
          onPress={() => onConfirm(photos.map(withoutRejected))}
          grow
        />
      }
    >
      <List
        header={<Text tone="inkSoft">{t('review.hint')}</Text>}
        items={chunk(spots, COLUMNS)}
        keyOf={(row) => row.map(({ id }) => id).join()}
        render={(row) => (
          <Row gap="gap">
            {row.map(({ id, ...spot }) => (
              <MiteCrop
                key={id}
                {...spot}
                rejected={rejected.includes(id)}
                onPress={() => setRejected(xor(rejected, [id]))}
              />
            ))}
            {range(row.length, COLUMNS).map((column) => (
              <Column key={column} grow />
            ))}
          </Row>
        )}
      />
    </Cover>
  )
}
