import type { Box } from '@broodbook/domain/varroaAnalysis'
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import { failWrite } from './fullDisk'

const DETAIL_QUALITY = 0.9

/** Frees the pixels as soon as the work is done. The garbage collector would be too late. */
export async function withImage<T>(
  editing: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  try {
    const image = await editing.renderAsync()
    return await work(image).finally(() => image.release())
  } finally {
    editing.release()
  }
}

/** Gives the address of a temporary file. */
export async function saveJpeg(
  editing: ImageManipulatorContext,
  compress: number,
): Promise<string> {
  const saved = await withImage(editing, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress }).catch(failWrite),
  )
  return saved.uri
}

export function saveBox(image: ImageRef, { left, top, width, height }: Box): Promise<string> {
  const area = { originX: left, originY: top, width, height }
  return saveJpeg(ImageManipulator.manipulate(image).crop(area), DETAIL_QUALITY)
}
