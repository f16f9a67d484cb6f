import { describe, expect, it } from 'vitest'
import { applyPreferences, DEFAULT_PREFERENCES, deletionWord, email } from '.'

describe('an e-mail address', () => {
  it.each([
    [' Anna@Example.org ', 'anna@example.org'],
    ["o'brien+bees@example.org", "o'brien+bees@example.org"],
    ['Jörg@imkerei-müller.example', 'jörg@imkerei-müller.example'],
  ])('reads %j as %j', (typed, kept) => {
    expect(email.parse(typed)).toBe(kept)
  })

  it.each(['anna', 'anna,ben@example.org', 'anna<ben@example.org>', 'anna@example.org\nBcc:ben'])(
    'is not %j',
    (typed) => {
      expect(email.safeParse(typed).error?.issues[0]?.message).toBe('bad_email')
    },
  )
})

describe('thresholds of 3 and 10', () => {
  it.each([
    [{ varroaModerateFrom: 5 }, [5, 10]],
    [{ varroaModerateFrom: 12 }, [12, 12]],
    [{ varroaHighAbove: 2 }, [2, 2]],
    [{ varroaModerateFrom: 12, varroaHighAbove: 20 }, [12, 20]],
  ])('changed by %o become %o', (changed, expected) => {
    const { varroaModerateFrom, varroaHighAbove } = applyPreferences(DEFAULT_PREFERENCES, changed)

    expect([varroaModerateFrom, varroaHighAbove]).toEqual(expected)
  })
})

describe('the German word that confirms a deletion', () => {
  it.each(['LÖSCHEN', ' löschen ', 'Loschen'])('can be typed as %j', (typed) => {
    expect(deletionWord('de').safeParse(typed).success).toBe(true)
  })

  it.each(['', 'ja'])('is not %j', (typed) => {
    expect(deletionWord('de').safeParse(typed).success).toBe(false)
  })
})
