/* global __dirname */
const { readdirSync } = require('node:fs')
const { join } = require('node:path')
const english = require('./src/locales/en/permissions.json')

const languages = readdirSync(join(__dirname, 'src/locales'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name)

/** Adds to app.json the languages that have a folder in src/locales, and their permission texts. */
module.exports = ({ config }) => ({
  ...config,
  locales: Object.fromEntries(
    languages.map((language) => [language, `./src/locales/${language}/permissions.json`]),
  ),
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...english.ios } },
  plugins: [
    ...config.plugins,
    ['expo-localization', { supportedLocales: languages, supportsRTL: false }],
  ],
})
