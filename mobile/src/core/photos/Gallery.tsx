import { useState, type ReactNode } from 'react'
import { Field, type Binding } from '@/core/forms'
import { Row, useAction, useConfirmDelete } from '@/core/ui'
import { PhotoButtons } from './PhotoButtons'
import { PhotoViewer } from './PhotoViewer'
import { Thumbnail } from './Thumbnail'
import { useText } from './useText'

interface Props {
  photoKeys: string[]
  onRemove?(key: string): void
}

/** Thumbnails that open full screen. */
export function Gallery({ photoKeys, onRemove }: Props): ReactNode {
  const t = useText()
  const confirmDelete = useConfirmDelete()
  const [opened, setOpened] = useState<string | null>(null)
  const labelOf = (key: string): string => t('numbered', { number: photoKeys.indexOf(key) + 1 })
  const neighbourOf = (key: string, by: number): string | null =>
    photoKeys.at((photoKeys.indexOf(key) + by) % photoKeys.length) ?? null

  const remove = useAction(async (key: string) => {
    if (!(await confirmDelete({ title: t('removeQuestion') }))) return
    setOpened(null)
    onRemove?.(key)
  })

  if (photoKeys.length === 0) return null
  return (
    <Row gap="xs" wrap>
      {photoKeys.map((key) => (
        <Thumbnail key={key} photoKey={key} label={labelOf(key)} onPress={() => setOpened(key)} />
      ))}
      {opened && (
        <PhotoViewer
          photoKey={opened}
          title={labelOf(opened)}
          onClose={() => setOpened(null)}
          onStep={photoKeys.length > 1 ? (by) => setOpened(neighbourOf(opened, by)) : undefined}
          onRemove={onRemove && (() => remove.run(opened))}
        />
      )}
    </Row>
  )
}

type FieldProps = Binding<string[]> & { label?: string; name?: string }

export function PhotosField({ label, value, onChange, error, name }: FieldProps): ReactNode {
  const t = useText()
  return (
    <Field label={label ?? t('photos')} error={error}>
      <Gallery
        photoKeys={value}
        onRemove={(key) => onChange(value.filter((other) => other !== key))}
      />
      <PhotoButtons
        name={name}
        held={value.length}
        onAdd={(added) => onChange([...value, ...added.map(({ key }) => key)])}
      />
    </Field>
  )
}
