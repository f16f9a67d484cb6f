import { invalid, tooMany } from '@broodbook/server/http/ApiError'
import { z } from 'zod'
import { ProviderBusy, type DeviceProvider } from '../provider'
import { beepClient, bodyOf } from './client'
import { beepDevices } from './devices'
import { beepReadings } from './readings'

const user = z.object({ api_token: z.string().min(1) })

export function beep(url: string, timeoutMs = 12_000): DeviceProvider {
  const call = beepClient(url, timeoutMs)
  return {
    async signIn(credentials) {
      const answer = await call(null, { method: 'post', url: '/login', data: credentials }).catch(
        (error: unknown) => {
          throw error instanceof ProviderBusy ? tooMany() : error
        },
      )
      if (answer.data === 'email_not_verified') throw invalid({ email: 'email_not_verified' })
      if (answer.status === 400) throw invalid({ password: 'wrong_credentials' })
      return bodyOf(user, answer).api_token
    },
    devices: beepDevices(call),
    readings: beepReadings(call),
  }
}
