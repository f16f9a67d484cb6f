import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { size, space } from '@/core/theme'
import { Column } from './layout'
import { PullToSync } from './PullToSync'

export const PAGE_PADDING = {
  paddingHorizontal: space.l,
  paddingTop: space.xxs,
  paddingBottom: size.row + space.wide,
}

interface Scrolling {
  /** A pull down syncs. For what shows the journal, not for forms. */
  syncs?: boolean
}

/** A screen's scrolling body. */
export function Page({ children, syncs }: Scrolling & { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_PADDING}
      refreshControl={syncs ? <PullToSync /> : undefined}
    >
      <Column>{children}</Column>
    </ScrollView>
  )
}

interface ListProps<Item>
  extends Scrolling, Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType'> {
  items: Item[]
  keyOf(item: Item): string
  render(item: Item): ReactNode
  header?: ReactNode
  empty?: ReactNode
  footer?: ReactNode
}

/** In place of `Page`, for a list that can be long. It draws only what is on screen. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, render, header, empty, footer, syncs, ...rest } = props
  return (
    <FlashList
      {...rest}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.spaced}>{render(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListEmptyComponent={<>{empty}</>}
      ListFooterComponent={<Column>{footer}</Column>}
      // By default the list would hold its place, and hide a new record above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_PADDING}
      refreshControl={syncs ? <PullToSync /> : undefined}
    />
  )
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.gap },
})
