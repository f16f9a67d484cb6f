/** Words that help to find the names in a question, with spaces between them. */
export const questionWords = {
  /** What a hive or an apiary is called before its name. */
  places: 'hive hives colony colonies apiary apiaries yard',
  /** Joins two names. */
  and: 'and',
  /** What a number can count, so that it is not taken for a hive's. */
  units: 'day days week weeks month months year years frames supers times kg lb mites',
}
