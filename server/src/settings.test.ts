import { expect, it } from 'vitest'
import { readSettings } from './settings'

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/broodbook',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://bees.example/',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Broodbook <post@bees.example>',
  MEDIA_DIR: 'photos',
}

it.each(Object.keys(REQUIRED))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(`${name} is not set.`)
})

it.each([
  ['SECRET_KEY', 'short'],
  ['PUBLIC_URL', 'bees.example'],
  ['PORT', 'eighty'],
  ['QUOTA_JOURNAL_MB', '1 GB'],
  ['QUOTA_PHOTOS', '0'],
  ['SMTP_REQUIRE_TLS', 'maybe'],
  ['DATABASE_TIMEOUT_SECONDS', '0'],
  ['WEATHER_URL', 'ftp://weather.example'],
  ['TRUSTED_PROXIES', 'my proxy'],
])('names %s when it is %j', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must`)
})

it('drops the slash at the end of an address', () => {
  expect(readSettings(REQUIRED).PUBLIC_URL).toBe('https://bees.example')
})

it('asks for a bucket’s address, and for no folder, once a bucket is named', () => {
  const withBucket = {
    ...REQUIRED,
    MEDIA_DIR: '',
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY: 'a',
    S3_SECRET_KEY: 's',
  }

  expect(() => readSettings(withBucket)).toThrow(/^S3_URL is not set\.$/)
})
