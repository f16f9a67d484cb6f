import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto'
import { LinkExpired } from './provider'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** Each account has its own key, so a token copied to another's row does not open. */
function keyOf(secretKey: string, ownerId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, ownerId, 'device provider token', 32))
}

export function seal(token: string, secretKey: string, ownerId: string): string {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(CIPHER, keyOf(secretKey, ownerId), nonce)
  const parts = [nonce, cipher.update(token), cipher.final(), cipher.getAuthTag()]
  return Buffer.concat(parts).toString('base64')
}

export function unseal(sealed: string, secretKey: string, ownerId: string): string {
  const bytes = Buffer.from(sealed, 'base64')
  const decipher = createDecipheriv(
    CIPHER,
    keyOf(secretKey, ownerId),
    bytes.subarray(0, NONCE_BYTES),
  )
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES))
  const token = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES))
  try {
    return Buffer.concat([token, decipher.final()]).toString()
  } catch {
    throw new LinkExpired('SECRET_KEY has changed since the link was made')
  }
}
