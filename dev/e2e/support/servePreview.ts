import type { TestProject } from 'vitest/node'
import { startPreview } from '../../browser/preview'

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string
  }
}

export default async function servePreview(project: TestProject): Promise<() => void> {
  const preview = await startPreview()
  project.provide('previewUrl', preview.url)
  return preview.stop
}
