import { readdirSync } from 'node:fs'
import { expect, it } from 'vitest'
import { routes } from './routes'

/** `(signed-in)/hive/[hiveId]/index.tsx` is at `/hive/[hiveId]`. */
function pathOfFile(file: string) {
  const parts = file.replace('.tsx', '').split(/[\\/]/)
  return `/${parts.filter((part) => part !== 'index' && !part.startsWith('(')).join('/')}`
}

it('lists every screen in src/app, and no other', () => {
  const screens = readdirSync('mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map(pathOfFile)

  const listed = Object.values(routes)
    .map((route) => (typeof route === 'function' ? route() : route))
    .map((href) => (typeof href === 'string' ? href : href.pathname))

  expect(new Set(listed)).toEqual(new Set(screens))
})
