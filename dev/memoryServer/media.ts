import type { PhotoFolder } from '@/core/services'
import { Refused, type Handlers } from './calls'

export function mediaHandlers(photos: PhotoFolder): Handlers {
  return {
    async 'POST /media'({ body }) {
      const form = body as FormData
      const key = String(form.get('key'))
      await photos.write(key, new Uint8Array(await (form.get('file') as Blob).arrayBuffer()))
      return { key }
    },
    async 'GET /media/:key'({ path }) {
      const key = path.replace('/media/', '')
      if (!(await photos.uriOf(key))) throw new Refused(404, 'not_found')
      return (await photos.read(key)).buffer
    },
  }
}
