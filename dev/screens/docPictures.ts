import { join } from 'node:path'
import { saveSheet } from './capture'

/** Each picture in docs/pictures, with the scenes that it shows from left to right. */
const PICTURES: Record<string, string[]> = {
  overview: ['glance-tiles.light', 'glance-table.light', 'needs-plan.light', 'mites-boards.dark'],
  using: ['apiaries.light', 'hives.light', 'assistant.light'],
  hives: ['glance-card.light', 'queen-tab.light'],
  inspections: ['yard-round.light', 'yard-round-summary.light'],
  yard: ['glance-tiles.light', 'glance-table.light'],
  needs: ['needs-reasons.light', 'needs-bring.light'],
  'raising-a-queen': ['needs-split.light', 'needs-plan.light'],
  'treating-and-feeding': ['event-treatment.light', 'event-feeding.light'],
  mites: ['varroa-new.light', 'mites-wash.light'],
  'treating-mites': ['mites-series.light', 'mites-boards.light'],
  'medicine-register': ['register.light', 'mites-complete.light'],
  honey: ['take-many.light', 'lot.light'],
  season: ['season.light', 'season-queens.light'],
  winter: ['needs-stores.light', 'needs-weigh.light'],
  tasks: ['tasks.light', 'task-new.light'],
  scales: ['monitoring.light', 'devices.light'],
  corrections: ['change-menu.light', 'correct-batch.light'],
  importing: ['import-preview.light', 'import-doubts.light'],
  offline: ['sync-offline.light', 'sync-refused.light', 'sync-failures.light', 'sync-done.light'],
}

export function isInDocs(scene: string): boolean {
  return Object.values(PICTURES).some((shots) => shots.some((shot) => shot.startsWith(`${scene}.`)))
}

/** Lays out the screens that were saved in `folder`. */
export async function saveDocPictures(
  folder: string,
  size: { width: number; height: number },
): Promise<void> {
  for (const [name, shots] of Object.entries(PICTURES)) {
    const columns = shots.map((shot) => [join(folder, `${shot}.png`)])
    await saveSheet(columns, size, `docs/pictures/${name}.png`)
  }
}
