export function countHives(portions: { hiveId: string }[]): number {
  return new Set(portions.map(({ hiveId }) => hiveId)).size
}
