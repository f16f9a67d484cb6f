/** Words that help to find the names in a question, with spaces between them. */
export const questionWords = {
  /** What a hive or an apiary is called before its name. */
  places: 'hive hives colony colonies apiary apiaries yard',
  /** Joins two names. */
  and: 'and',
}
