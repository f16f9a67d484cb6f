import { Directory, File, Paths } from 'expo-file-system'

/** Where these Expo modules write, on both systems. The cache's other folders are not ours. */
const MODULE_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print']

/** How expo-asset names the fonts, which are in use. */
const ASSET_PREFIX = 'ExponentAsset-'

function temporaryFiles(): File[] {
  return Paths.cache
    .list()
    .flatMap((entry) =>
      entry instanceof Directory && MODULE_FOLDERS.includes(entry.name) ? entry.list() : entry,
    )
    .filter((entry) => entry instanceof File)
    .filter(({ name }) => !name.startsWith(ASSET_PREFIX))
}

export async function removeTemporaryFiles(before?: Date): Promise<void> {
  for (const file of temporaryFiles()) {
    if (!before || (file.lastModified ?? 0) < before.getTime()) file.delete()
  }
}

/** Removes the whole folder, since Android's camera leaves a second copy that it does not report. */
export function removePickedOriginals(): void {
  const folder = new Directory(Paths.cache, 'ImagePicker')
  if (folder.exists) folder.delete()
}
