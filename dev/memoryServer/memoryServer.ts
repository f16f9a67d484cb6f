import type { Change } from '@broodbook/domain/sync'
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'
import type { PhotoFolder } from '@/core/services'
import { diskPhotoFolder } from '../testing/photoFolder'
import { memoryAccounts, type MemoryAccounts } from './accounts'
import { assistantHandlers } from './assistant'
import { Refused, type Call, type Handlers } from './calls'
import { devicesHandlers } from './devices'
import { mediaHandlers } from './media'
import { syncHandlers } from './sync'
import { varroaHandlers } from './varroa'
import { weatherHandlers } from './weather'

/** A small server for screen tests. The app reaches it through its axios adapter. */
export interface MemoryServer {
  adapter: AxiosAdapter
  reachable: boolean
  /** A test may replace any of them. */
  handlers: Handlers
  calls: Call[]
  /** Every change that sync has brought. */
  changes: Change[]
  accounts: MemoryAccounts
  photos: PhotoFolder
}

function toCall({
  method = '',
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): Call {
  return {
    method: method.toUpperCase(),
    path: url,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: String(headers.Authorization).replace('Bearer ', ''),
  }
}

function answer({ handlers, accounts }: MemoryServer, call: Call): unknown {
  accounts.admit(call)
  for (const [route, handler] of Object.entries(handlers)) {
    const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`)
    if (pattern.test(`${call.method} ${call.path}`)) return handler(call)
  }
  throw new Refused(404, 'not_found')
}

function asBytes(body: object): ArrayBufferLike {
  return Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer
}

export function memoryServer(photoFolder: string): MemoryServer {
  const accounts = memoryAccounts()
  const photos = diskPhotoFolder(photoFolder)
  const changes: Change[] = []
  const server: MemoryServer = {
    reachable: true,
    calls: [],
    changes,
    accounts,
    photos,
    handlers: {
      ...accounts.handlers,
      ...syncHandlers(changes),
      ...mediaHandlers(photos),
      ...varroaHandlers,
      ...weatherHandlers(),
      ...devicesHandlers(),
      ...assistantHandlers(),
    },
    async adapter(config) {
      if (!server.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      const call = toCall(config)
      const response = { statusText: '', headers: {}, config }
      server.calls.push(call)
      try {
        return { ...response, status: 200, data: (await answer(server, call)) ?? '' }
      } catch (error) {
        if (!(error instanceof Refused)) throw error
        const data = config.responseType === 'arraybuffer' ? asBytes(error.reply) : error.reply
        const failed = { ...response, status: error.status, data }
        throw new AxiosError(error.message, undefined, config, undefined, failed)
      }
    },
  }
  return server
}
