import { z } from 'zod'
import { field } from '../records'
import { hasThresholdsInOrder, preferences } from './preferences'

// In a mail's header, these would turn one address into a list, or into a name and another address.
const HEADER_SYNTAX = /[\p{Cc}"(),:;<>[\\\]]/u

export const email = field
  .requiredText(254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'bad_email')
  .refine((address) => !HEADER_SYNTAX.test(address), 'bad_email')

export const newPassword = field.text(256).min(8, 'password_too_short')

const password = field.text(256).min(1, 'required')

export const signUpRequest = preferences
  .pick({ locale: true, unitWeight: true, unitTemp: true, unitVolume: true, unitWind: true })
  .partial()
  .extend({ email, password: newPassword })

export const signInRequest = z.object({ email, password })

export const resetRequest = z.object({ email })

export const passwordChangeRequest = z.object({ password, newPassword })

export const emailChangeRequest = z.object({ email, password })

export const preferencesRequest = preferences
  .partial()
  .refine(hasThresholdsInOrder, { path: ['varroaHighAbove'], error: 'below_moderate' })

export const user = preferences.extend({
  id: field.id,
  email: z.string(),
  createdAt: field.instant,
})

export const sessionReply = z.object({ token: z.string(), user })

/** Who runs the server, for the privacy policy. */
export const operatorReply = z.object({ operator: z.string().nullable() })

export type PasswordChange = z.output<typeof passwordChangeRequest>
export type Credentials = z.output<typeof signInRequest>
export type User = z.output<typeof user>
export type SessionReply = z.output<typeof sessionReply>
