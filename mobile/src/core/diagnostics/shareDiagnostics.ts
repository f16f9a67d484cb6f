import { strToU8 } from 'fflate'
import type { Services } from '@/core/services'

export async function shareDiagnostics({ files, readDiagnostics }: Services): Promise<void> {
  const file = files.create('broodbook-diagnostics.txt', 'text/plain')
  file.append(strToU8(await readDiagnostics()))
  await file.share()
}
