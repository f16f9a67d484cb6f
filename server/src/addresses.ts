import { z } from 'zod'

/** A setting that is an address. It is read without a slash at its end. */
export function address(protocol: RegExp, example: string): z.ZodURL {
  return z
    .url({ protocol, error: `must be an address like ${example}` })
    .overwrite((url) => url.replace(/\/+$/, ''))
}

export const webAddress = address(/^https?$/, 'https://example.org')
