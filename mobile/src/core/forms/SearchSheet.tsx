import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { Card, MenuRow, Notice, Sheet } from '@/core/ui'
import type { Binding } from './Field'
import { TextBox } from './TextField'
import { useText } from './useText'

/** So few are all in view, and need no search. */
export const FEW_TO_CHOOSE = 8

const MOST_SHOWN = 40

export function SearchBox(search: Binding<string>): ReactNode {
  const t = useText()
  return (
    <TextBox
      label={t('search.label')}
      placeholder={t('search.label')}
      autoCorrect={false}
      {...search}
    />
  )
}

interface Props<Item> {
  title: string
  items: Item[]
  rowOf(item: Item): { title: string; detail?: string; icon?: LucideIcon }
  find(items: Item[], search: string): Item[]
  noMatch: string
  onChoose(item: Item): void
  onClose(): void
}

/** Chooses one item of a list, with a search where there are many. */
export function SearchSheet<Item>(props: Props<Item>): ReactNode {
  const { title, items, rowOf, find, noMatch, onChoose, onClose } = props
  const t = useText()
  const [search, setSearch] = useState('')
  const found = find(items, search)
  return (
    <Sheet title={title} onClose={onClose}>
      {items.length > FEW_TO_CHOOSE && <SearchBox value={search} onChange={setSearch} />}
      <Card flush>
        {found.slice(0, MOST_SHOWN).map((item, index) => (
          <MenuRow key={index} {...rowOf(item)} onPress={() => onChoose(item)} />
        ))}
      </Card>
      {found.length === 0 && <Notice message={noMatch} />}
      {found.length > MOST_SHOWN && (
        <Notice message={t('search.more', { count: found.length - MOST_SHOWN })} />
      )}
    </Sheet>
  )
}
