import { hash, verify } from '@node-rs/argon2'

/** Argon2id. Keyboards spell an accented letter in two ways, and both are the same password. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize())
}

export function isPasswordOf(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize())
}
