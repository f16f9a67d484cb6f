import type { SyncReply, SyncRequest } from '@broodbook/domain/sync'
import axios, { AxiosError, type AxiosAdapter } from 'axios'

export const overHttp: AxiosAdapter = (config) =>
  axios.getAdapter('http')({ ...config, proxy: false })

export const losingTheReply: AxiosAdapter = async (config) => {
  await overHttp(config)
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
}

/** Answers each sync that carries a change with an error in our server's own words. */
export function answering(status: number): AxiosAdapter {
  return async (config) => {
    const { changes }: SyncRequest = JSON.parse(config.data)
    if (changes.length === 0) return overHttp(config)
    const data = { code: 'failed', message: 'Not this time.' }
    const response = { status, statusText: '', headers: {}, config, data }
    throw new AxiosError(data.message, undefined, config, undefined, response)
  }
}

/** Lets a test act while a reply is on its way, or change it. */
export function beforeEachReply(act: (reply: SyncReply) => unknown): AxiosAdapter {
  return async (config) => {
    const response = await overHttp(config)
    const data: SyncReply = JSON.parse(response.data)
    await act(data)
    return { ...response, data }
  }
}

/** Makes the server refuse any change that holds this text, as one with stricter rules might. */
export function objectingTo(text: string): AxiosAdapter {
  return (config) => overHttp({ ...config, data: config.data.replaceAll(text, '\\u0000') })
}

/** Times a call out if it and its reply would take too long at this speed. It does not wait. */
export function atKbitPerSecond(speed: number): AxiosAdapter {
  return async (config) => {
    const timeout = new AxiosError('timeout', AxiosError.ECONNABORTED, config)
    const bytesLeft = (Number(config.timeout) * speed) / 8 - config.data.length
    if (bytesLeft < 0) throw timeout
    const response = await overHttp(config)
    if (response.data.length > bytesLeft) throw timeout
    return response
  }
}
