import { fileURLToPath } from 'node:url'
import { InferenceSession, Tensor } from 'onnxruntime-node'

/** Takes pictures of one size, end to end. training/mites/networks.py says what it answers. */
export type Network = (pixels: Uint8Array, width: number, height: number) => Promise<Float32Array>

export interface Networks {
  finder: Network
  judge: Network
}

const OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  // Idle threads would otherwise spin on cores that the server needs.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
}

async function loadNetwork(name: string): Promise<Network> {
  const file = fileURLToPath(new URL(`../models/${name}.onnx`, import.meta.url))
  const session = await InferenceSession.create(file, OPTIONS)

  return async (pixels, width, height) => {
    const shape = [pixels.length / (width * height * 3), height, width, 3]
    const { answer } = await session.run({ pixels: new Tensor('uint8', pixels, shape) })
    if (answer?.data instanceof Float32Array) return answer.data
    throw new Error(`${name}.onnx has no output of numbers named "answer".`)
  }
}

export async function loadNetworks(): Promise<Networks> {
  return { finder: await loadNetwork('finder'), judge: await loadNetwork('judge') }
}
