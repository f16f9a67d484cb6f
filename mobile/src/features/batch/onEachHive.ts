/** The same record for each of the hives, as `createMany` takes them. */
export function onEachHive<const Shared extends object>(
  hives: { id: string }[],
  shared: Shared,
): { fields: Shared & { hiveId: string } }[] {
  return hives.map(({ id }) => ({ fields: { ...shared, hiveId: id } }))
}
