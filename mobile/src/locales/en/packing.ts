export const packing = {
  title: 'Bring',
  list: 'Packing list',
  sum: {
    super: { one: '%{count} super', other: '%{count} supers' },
    frames: { one: 'frames for %{names}', other: 'frames for %{count} hives' },
    feed: { one: 'feed for %{names}', other: 'feed for %{count} hives' },
    nucBox: { one: '%{count} nuc box', other: '%{count} nuc boxes' },
  },
  explanation:
    'From each hive’s last inspection. A thing leaves the list at the next one, or once you record the super, feed or split.',
}
