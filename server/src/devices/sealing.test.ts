import { expect, it } from 'vitest'
import { LinkExpired } from './provider'
import { seal, unseal } from './sealing'

const sealed = seal('a token', 'the secret', 'owner')

it('opens a token for its own account', () => {
  expect(unseal(sealed, 'the secret', 'owner')).toBe('a token')
})

it('does not open it for another account', () => {
  expect(() => unseal(sealed, 'the secret', 'other')).toThrow(LinkExpired)
})

it('asks to link again once the secret has changed', () => {
  expect(() => unseal(sealed, 'a new secret', 'owner')).toThrow(LinkExpired)
})
