/** Above these, one hive's figure is more likely a slip than true, so a form asks. */
export const USUAL_MAX = {
  hiveKg: 200,
  emptyHiveKg: 60,
  frameKg: 5,
  winterStoresKg: 50,
  honeyKg: 100,
  honeyFrames: 80,
  feedKg: 30,
  syrupLitres: 25,
  pollenPattyKg: 3,
  withdrawalDays: 365,
  washedMites: 100,
  washedBees: 1000,
  mitesOnBoard: 2000,
}
