/* global __dirname */

/** Packages that ship ES modules or Flow, which Babel has to turn into what Jest runs. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@borewit/text-codec',
  '@gorhom',
  '@shopify/flash-list',
  '@zip.js',
  'gifted-charts-core',
  'lucide-react-native',
  'react-freeze',
  'standard-navigation',
  'p-limit',
  'uuid',
  'yocto-queue',
]

function project(folder, platform) {
  const caller = { name: 'metro', bundler: 'metro', platform }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/..`,
    roots: [`<rootDir>/dev/${folder}`],
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/dev/screen-tests/support/resolver.js',
    // The same `@/` that tsconfig.json gives to TypeScript and Metro.
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [`<rootDir>/dev/${folder}/support/setup.ts`],
  }
}

module.exports = {
  projects: ['screen-tests', 'device-tests'].flatMap((folder) => [
    project(folder, 'ios'),
    project(folder, 'android'),
  ]),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '700MB',
}
