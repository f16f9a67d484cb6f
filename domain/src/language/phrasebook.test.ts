import { expect, it } from 'vitest'
import { bestLanguage, LANGUAGES } from './languages'
import { phrasebook } from './phrasebook'

const phrases = {
  hives: { one: '%{count} hive', other: '%{count} hives' },
  moved: '%{hive} to %{apiary}',
}
const book = phrasebook(Object.fromEntries(LANGUAGES.map((each) => [each, { phrases }])), 'phrases')

it.each([
  ['en', 0, '0 hives'],
  ['en', 1, '1 hive'],
  ['fr', 0, '0 hive'],
  ['fr', 1.5, '1,5 hive'],
  ['de', 1000, '1.000 hives'],
])('counts by the rules of %s: %d', (language, count, expected) => {
  expect(book[language]('hives', { count })).toBe(expected)
})

it('uses a plural form beyond one and other where a language gives it', () => {
  const bees = { one: '%{count} abeille', many: '%{count} d’abeilles', other: '%{count} abeilles' }

  expect(phrasebook({ fr: { hive: { bees } } }, 'hive').fr('bees', { count: 1e6 })).toMatch(
    /000 d’abeilles$/,
  )
})

it('leaves a placeholder in a keeper’s own words as typed', () => {
  expect(book.en('moved', { hive: '%{apiary} $&', apiary: 'Garden' })).toBe(
    '%{apiary} $& to Garden',
  )
})

it('starts in the first of the phone’s languages that it speaks', () => {
  expect(bestLanguage(['nl-BE', 'fr-BE', 'en-GB'])).toBe('fr')
})
