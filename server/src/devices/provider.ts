import type { Device, Period, Reading } from '@broodbook/domain/devices'
import { ApiError } from '../http/ApiError'

export type FoundDevice = Omit<Device, 'id' | 'hiveId' | 'assignments'>
export type Measured = Omit<Reading, 'deviceId'>

/** Each call fails with an `ApiError`. */
export interface DeviceProvider {
  /** Gives the token that the other calls take. */
  signIn(credentials: { email: string; password: string }): Promise<string>
  devices(token: string): Promise<FoundDevice[]>
  /** May give more than the period. No two of the readings overlap. */
  readings(token: string, externalId: string, period: Period): Promise<Measured[]>
}

/** The provider no longer takes the token. This is never a 401, which would sign the keeper out. */
export class LinkExpired extends ApiError {
  constructor() {
    super(502, 'link_again', 'Link the device provider’s account again.')
  }
}
