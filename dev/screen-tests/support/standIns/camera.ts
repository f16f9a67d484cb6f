import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { planPieces, type Size } from '@broodbook/domain/varroaAnalysis'
import type { PhotoPicker, PickedPhoto, PickOptions } from '@/core/services'

export interface TestCamera extends PhotoPicker {
  allowed: boolean
  /** As when Android ends the app: `take` never answers, and its photo waits to be recovered. */
  outlivesApp: boolean
  unclaimed: Size[]
  /** Of the photos that it takes. */
  size: Size
}

/** Gives one new photo each time. It is only a JPEG's first and last bytes. */
export function testCamera(folder: string): TestCamera {
  async function newFile(): Promise<string> {
    const path = join(folder, `${randomUUID()}.jpg`)
    await writeFile(path, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9))
    return path
  }
  async function develop(original: Size, { inPieces }: PickOptions): Promise<PickedPhoto> {
    const boxes = inPieces ? planPieces(original).boxes : []
    const pieces = await Promise.all(boxes.map(async (box) => ({ box, uri: await newFile() })))
    return { uri: await newFile(), pieces }
  }
  const camera: TestCamera = {
    allowed: true,
    outlivesApp: false,
    unclaimed: [],
    size: { width: 2000, height: 1500 },
    async take(options) {
      if (!camera.allowed) return 'denied'
      if (!camera.outlivesApp) return camera.choose(1, options)
      camera.unclaimed = [camera.size]
      return new Promise<never>(() => undefined)
    },
    choose: async (_limit, options) => [await develop(camera.size, options)],
    recover: (options) =>
      Promise.all(camera.unclaimed.splice(0).map((one) => develop(one, options))),
  }
  return camera
}
