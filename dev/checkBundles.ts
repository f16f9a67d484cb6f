import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

// After `npm run export -w mobile -- --source-maps`, prints each bundle's size, and fails if one
// holds code that is not for phones.

const DIST = join(__dirname, '../mobile/dist')
const NOT_FOR_PHONES = /^\/(dev|server)\/|\/react-native-web\//

function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(join(DIST, file), 'utf8'))
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
)

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const megabytes = statSync(join(DIST, bundle)).size / 1e6
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`)
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, from ${sources.length} modules`)

  const stray = sources.find((source) => NOT_FOR_PHONES.test(source))
  if (stray) throw new Error(`The ${platform} bundle holds ${stray}`)
}
