import { z } from 'zod'

/** The most that one account may store. Photos count apart, so that they never hold up a record. */
export interface Quota {
  journalBytes: number
  photos: number
}

const amount = z.coerce.number('must be a number').positive('must be above 0')

// Five seasons of 1,000 hives are about 50 MB of records.
export const quotaSettings = z.object({
  QUOTA_JOURNAL_MB: amount.default(1000),
  QUOTA_PHOTOS: amount.default(250_000),
})

export function quotaFrom(settings: z.output<typeof quotaSettings>): Quota {
  return { journalBytes: settings.QUOTA_JOURNAL_MB * 1e6, photos: settings.QUOTA_PHOTOS }
}

export const DEFAULT_QUOTA = quotaFrom(quotaSettings.parse({}))
