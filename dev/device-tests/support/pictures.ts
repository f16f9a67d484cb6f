import { standIn } from './nativeModule'

interface Picture {
  width: number
  height: number
  originX?: number
  originY?: number
}

/** The decoded pictures and the editings that have not been released. */
export const inMemory = new Set<object>()
beforeEach(() => inMemory.clear())

function held<Members extends object>(members: Members): Members {
  const shared = { ...members, release: (): void => void inMemory.delete(shared) }
  inMemory.add(shared)
  return shared
}

function decode(uri: string): Picture {
  const size = /(\d+)x(\d+)/.exec(uri)
  if (!size) throw new Error('Not a picture')
  return { width: Number(size[1]), height: Number(size[2]) }
}

function encode({ width, height, originX = 0, originY = 0 }: Picture, format: string): string {
  return `${width}x${height}+${originX}+${originY}.${format}`
}

function manipulate(source: string | Picture): object {
  let edited: Picture | undefined
  function edit(result: Picture): object {
    edited = result
    return editing
  }
  async function renderAsync(): Promise<object> {
    const picture = edited ?? (typeof source === 'string' ? decode(source) : source)
    return held({
      ...picture,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: manipulator.encode(picture, format),
      }),
    })
  }
  const editing = held({ resize: edit, crop: edit, renderAsync })
  return editing
}

/** Here a picture is its name: `4000x3000.heic` decodes to that size, and a cut adds its corner. */
export const manipulator = standIn('ExpoImageManipulator', () => ({
  manipulate,
  encode: jest.fn(encode),
}))
