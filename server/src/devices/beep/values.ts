import { z } from 'zod'

export const id = z.union([z.number(), z.string()]).transform(String)

/** A number may come as a string. Anything else is no value. */
export const amount = z
  .union([z.number(), z.string().min(1).pipe(z.coerce.number())])
  .nullable()
  .catch(null)

/** `2026-06-01 09:45:12` is UTC, though JavaScript would read it as local time. */
export const instant = z
  .string()
  .transform((text) => text.replace(/^(\S+) ([\d:]+)$/, '$1T$2Z'))
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString())

export function toBeepTime(time: number): string {
  return new Date(time).toISOString().slice(0, 19).replace('T', ' ')
}
