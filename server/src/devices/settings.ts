import { z } from 'zod'
import { webAddress } from '../addresses'
import { beep } from './beep'
import type { DeviceProvider } from './provider'

export const deviceSettings = z.object({ BEEP_URL: webAddress.optional() })

export function deviceProviderFrom(
  settings: z.output<typeof deviceSettings>,
): DeviceProvider | null {
  return settings.BEEP_URL ? beep(settings.BEEP_URL) : null
}
