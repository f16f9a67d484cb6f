import { UnreadableArchive } from '@broodbook/domain/archive'
import type { Source } from '@broodbook/domain/importing'
import {
  hivePalSource,
  isHivePal,
  OPENBEEHIVE_TABLES,
  openbeehiveSource,
  parseExport,
  photoKeyOf,
  tablesOfCsv,
  tablesOfJson,
} from '@broodbook/domain/otherApps'
import type { ZipContents, ZippedPhotos } from './zipContents'

const HIVE_PAL_FILE = 'data.json'
const OPENBEEHIVE_FILE = 'openbeehive-export.json'

async function sourceIn({ has, readText, photos }: ZipContents): Promise<Source> {
  // Both apps name a photo's file by its id.
  const photoIds = [...photos.keys()]
  if (has(OPENBEEHIVE_FILE)) {
    return openbeehiveSource(tablesOfJson(parseExport(await readText(OPENBEEHIVE_FILE))), photoIds)
  }
  if (has('apiary.csv') || has('hive.csv')) {
    const files: Record<string, string> = {}
    for (const table of OPENBEEHIVE_TABLES) {
      if (has(`${table}.csv`)) files[table] = await readText(`${table}.csv`)
    }
    return openbeehiveSource(tablesOfCsv(files), photoIds)
  }
  const json = has(HIVE_PAL_FILE) && parseExport(await readText(HIVE_PAL_FILE))
  if (!isHivePal(json)) throw new UnreadableArchive('foreign')
  return hivePalSource(json, photoIds)
}

/** The photos are by the keys that the source's entries give them. */
export async function openOtherApp(
  contents: ZipContents,
): Promise<{ source: Source; zipped: ZippedPhotos }> {
  return {
    source: await sourceIn(contents),
    zipped: new Map([...contents.photos].map(([id, file]) => [photoKeyOf(id), file])),
  }
}
