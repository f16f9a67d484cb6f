import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store'
import { secrets } from '@/device/secrets'
import { standIn } from './support/nativeModule'

const store = standIn('ExpoSecureStore', () => {
  const values = new Map()
  return {
    getValueWithKeyAsync: jest.fn(async (key) => values.get(key) ?? null),
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  }
})

it('keeps a secret until it is removed', async () => {
  await secrets.setItem('login', 'token')
  expect(await secrets.getItem('login')).toBe('token')

  await secrets.removeItem('login')
  expect(await secrets.getItem('login')).toBeNull()
})

it('stores it so that a locked phone can sync, and no backup takes it elsewhere', async () => {
  await secrets.setItem('login', 'token')

  expect(store.setValueWithKeyAsync).toHaveBeenCalledWith('token', 'login', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('does not take a refused read for a missing secret', async () => {
  store.getValueWithKeyAsync.mockRejectedValue(new Error('User interaction is not allowed'))

  await expect(secrets.getItem('login')).rejects.toThrow('not allowed')
})
