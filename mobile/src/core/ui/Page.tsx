import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { size, space, useColors } from '@/core/theme'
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
  extends
    Scrolling,
    Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType' | 'stickyHeaderIndices'> {
  items: Item[]
  keyOf(item: Item): string
  render(item: Item): ReactNode
  header?: ReactNode
  empty?: ReactNode
  footer?: ReactNode
  /** No air between the items, as for the rows of a table. */
  joined?: boolean
}

/** In place of `Page`, for a list that can be long. It draws only what is on screen. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, render, header, empty, footer, syncs, joined, ...rest } = props
  // A row that sticks is drawn outside the list's padding.
  const stuck = { paddingHorizontal: space.l, backgroundColor: useColors().page }
  return (
    <FlashList
      {...rest}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, target }) => (
        <View style={[!joined && styles.spaced, target === 'StickyHeader' && stuck]}>
          {render(item)}
        </View>
      )}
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
