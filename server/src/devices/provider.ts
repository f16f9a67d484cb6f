import type { Device, Period, ProviderProblem, Reading } from '@broodbook/domain/devices'
import { ApiError } from '../http/ApiError'

export type FoundDevice = Omit<Device, 'id' | 'hiveId' | 'assignments'>
export type Measured = Omit<Reading, 'deviceId'>

/** The provider's names for a device, and for the thermometer that stands for its hive. */
export interface Source {
  externalId: string
  thermometer: string | null
}

export interface Fetched {
  /** May hold more than the period. No two of them overlap. */
  readings: Measured[]
  thermometer: Source['thermometer']
}

/** Each call fails with an `ApiError`. */
export interface DeviceProvider {
  /** Gives the token that the other calls take. */
  signIn(credentials: { email: string; password: string }): Promise<string>
  /** `note` is told of a failure that cost only a detail of the list. */
  devices(token: string, note?: (failure: unknown) => void): Promise<FoundDevice[]>
  readings(token: string, source: Source, period: Period): Promise<Fetched>
}

const MESSAGES = {
  upstream_failed: 'The device provider did not answer properly.',
  link_again: 'Link the device provider’s account again.',
}

export class ProviderFailed extends ApiError {
  /** `why` is for the log. It holds no token and no e-mail address. */
  constructor(
    readonly why: string,
    readonly problem: NonNullable<ProviderProblem> = 'upstream_failed',
  ) {
    super(502, problem, MESSAGES[problem])
    this.because(new Error(why))
  }
}

/** The provider no longer takes the token. This is never a 401, which would sign the keeper out. */
export class LinkExpired extends ProviderFailed {
  constructor(why: string) {
    super(why, 'link_again')
  }
}

export class ProviderBusy extends ProviderFailed {
  constructor() {
    super('Its calls for this minute are used up')
  }
}
