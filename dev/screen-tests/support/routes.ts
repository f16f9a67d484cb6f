import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import type { ExpoRoot } from 'expo-router'
import type { ComponentProps } from 'react'

const APP = join(__dirname, '../../../mobile/src/app')

const files = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll('\\', '/')}`)

/** The app's real routes, as Metro's `require.context` would give them. */
export const routes: ComponentProps<typeof ExpoRoot>['context'] = Object.assign(
  (file: string) => jest.requireActual(join(APP, file)),
  { keys: () => files, resolve: (file: string) => file, id: 'routes' },
)

export function loadRoutes(): void {
  files.forEach((file) => routes(file))
}
