import { expect, it } from 'vitest'
import { bestLanguage } from './languages'
import { phrasebook } from './phrasebook'

const phrases = {
  hives: { one: '%{count} hive', other: '%{count} hives' },
  moved: '%{hive} to %{apiary}',
}
const book = phrasebook({ en: phrases, de: phrases, fr: phrases, es: phrases })

it.each([
  ['en', 0, '0 hives'],
  ['en', 1, '1 hive'],
  ['fr', 0, '0 hive'],
  ['fr', 1.5, '1,5 hive'],
  ['de', 1000, '1.000 hives'],
])('counts by the rules of %s: %d', (language, count, expected) => {
  expect(book[language]('hives', { count })).toBe(expected)
})

it('leaves a placeholder in a keeper’s own words as typed', () => {
  expect(book.en('moved', { hive: '%{apiary} $&', apiary: 'Garden' })).toBe(
    '%{apiary} $& to Garden',
  )
})

it('starts in the first of the phone’s languages that it speaks', () => {
  expect(bestLanguage(['nl-BE', 'fr-BE', 'en-GB'])).toBe('fr')
})
