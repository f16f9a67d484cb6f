import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { LANGUAGES } from '@broodbook/domain/language'

// Generates the iOS and Android projects, and fails if they lack what a phone or a store needs.
// It works on a copy, because `expo prebuild` rewrites package.json.

const MOBILE = join(__dirname, '../mobile')
const COPY = join(__dirname, '.data/prebuild')
const SOURCES = ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins', 'src/locales']
const ASKED_FOR = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

function generate(): void {
  rmSync(COPY, { recursive: true, force: true })
  for (const name of SOURCES) cpSync(join(MOBILE, name), join(COPY, name), { recursive: true })
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: COPY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  })
}

function check(file: string, { has = [], lacks = [] }: { has?: string[]; lacks?: string[] }): void {
  const text = readFileSync(join(COPY, file), 'utf8')
  for (const part of has) assert(text.includes(part), `${file} lacks ${part}`)
  for (const part of lacks) assert(!text.includes(part), `${file} holds ${part}`)
}

function checkIos(): void {
  check('ios/Broodbook/Info.plist', {
    has: [
      'EXExpoAppSceneDelegate',
      '<string>processing</string>',
      'com.expo.modules.backgroundtask.processing',
      ...ASKED_FOR,
      ...LANGUAGES.map((language) => `<string>${language}</string>`),
    ],
    // The first is how a library's stock text for a permission begins.
    lacks: ['Allow $(PRODUCT_NAME)', 'NSMicrophone', 'NSLocationAlways', 'NSFaceID'],
  })
  check('ios/Broodbook/AppDelegate.swift', {
    has: ['ExpoReactNativeFactoryProvider'],
    lacks: ['startReactNative'],
  })
  check('ios/Broodbook/Broodbook.entitlements', { lacks: ['aps-environment'] })
  for (const language of LANGUAGES) {
    check(`ios/Broodbook/Supporting/${language}.lproj/InfoPlist.strings`, { has: ASKED_FOR })
  }
}

function checkAndroid(): void {
  check('android/app/src/main/AndroidManifest.xml', {
    has: [
      'permission.CAMERA"/>',
      'permission.ACCESS_FINE_LOCATION"/>',
      'permission.SCHEDULE_EXACT_ALARM"/>',
      'permission.RECORD_AUDIO" tools:node="remove"',
      'permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
      '@xml/secure_store_backup_rules',
    ],
    lacks: ['ACCESS_BACKGROUND_LOCATION', 'READ_MEDIA', 'usesCleartextTraffic'],
  })
  check('android/app/src/main/res/xml/locales_config.xml', {
    has: LANGUAGES.map((language) => `android:name="${language}"`),
  })
}

generate()
checkIos()
checkAndroid()
rmSync(COPY, { recursive: true })
console.log('The iOS and Android projects are as expected.')
