/** Lists with spaces between their entries. A list may be empty. */
export const grammar = {
  /** Dropped from a word when notes are searched, so that "wasp" finds "wasps". */
  endings: 's es',
  /** Words of one capital letter, which are not taken for a hive's name: "the hives I fed". */
  capitals: 'I',
}
