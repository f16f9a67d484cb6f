import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import { configs as typescript } from 'typescript-eslint'

const tests = ['**/*.test.ts', '**/*.test.tsx']

const climbing = { group: ['../../*'], message: 'Use @/ or the workspace name.' }
const dev = { regex: '^@broodbook/dev', message: 'Only tests import dev.' }
const server = { regex: '^@broodbook/server', message: 'Share code through domain.' }
const mobile = { regex: '^(@broodbook/mobile|@/)', message: 'Share code through domain.' }
const inputOutput = { regex: '^(node:|react|expo|axios|pg$)', message: 'domain does no I/O.' }
const routes = { regex: '^@/app/', message: 'Use routes from @/core/navigation.' }
const features = { regex: '^@/features/', message: 'Only routes join features.' }
const insides = { regex: '^@/features/[^/]+/', message: 'Use a feature through its index.ts.' }
const coreInsides = { regex: '^@/core/[^/]+/', message: 'Use a core folder through its index.ts.' }
const parentFolder = { group: ['../*'], message: 'Reach what is shared through @/core.' }
const device = {
  regex: '^(@/device/|expo-(?!router|status-bar|font))',
  message: 'index.ts hands the device in: take it from useServices().',
}
const barrels = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|es-toolkit)$',
  allowTypeImports: true,
  message: 'Import the one icon or function, to keep the phone bundle small.',
}

// The type check would take a misspelled '/inspection/nwe' for an inspection with that id.
const spelledPath = {
  selector:
    'CallExpression[callee.object.name="router"] > :matches(TemplateLiteral, [value=type(string)])',
  message: routes.message,
}

const anywhereOnPhone = [server, coreInsides, barrels]

function forbid(files, patterns) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [climbing, dev, ...patterns] }] },
  }
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/.data']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.strict],
    rules: {
      // TypeScript checks imports itself, and knows the workspaces' paths.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{domain,mobile,server,dev}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  forbid(['domain/src/**'], [server, mobile, inputOutput, barrels]),
  forbid(['server/src/**'], [mobile]),
  forbid(['mobile/index.ts', 'mobile/src/**'], anywhereOnPhone),
  forbid(['mobile/src/device/**'], [...anywhereOnPhone, routes, features]),
  forbid(['mobile/src/app/**'], [...anywhereOnPhone, insides, device]),
  forbid(['mobile/src/{core,features}/**'], [...anywhereOnPhone, routes, features, device]),
  forbid(
    ['mobile/src/{core,features}/*/*'],
    [...anywhereOnPhone, routes, features, device, parentFolder],
  ),
  {
    files: ['mobile/src/**'],
    rules: { 'no-restricted-syntax': ['error', spelledPath] },
  },
  {
    files: ['mobile/src/**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [coreInsides] }] },
  },
)
