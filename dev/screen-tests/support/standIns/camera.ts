import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { PhotoPicker } from '@/core/services'

export interface TestCamera extends PhotoPicker {
  allowed: boolean
  /** As when Android ends the app: `take` never answers, and its photo waits to be recovered. */
  outlivesApp: boolean
  unclaimed: string[]
}

/** Gives one new photo each time. It is only a JPEG's first and last bytes. */
export function testCamera(folder: string): TestCamera {
  async function photos(): Promise<string[]> {
    const path = join(folder, `${randomUUID()}.jpg`)
    await writeFile(path, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9))
    return [path]
  }
  const camera: TestCamera = {
    allowed: true,
    outlivesApp: false,
    unclaimed: [],
    async take() {
      if (!camera.allowed) return 'denied'
      if (!camera.outlivesApp) return photos()
      camera.unclaimed = await photos()
      return new Promise<never>(() => undefined)
    },
    choose: photos,
    recover: async () => camera.unclaimed.splice(0),
  }
  return camera
}
