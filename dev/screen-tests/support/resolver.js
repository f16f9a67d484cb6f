const resolveForWorklets = require('react-native-worklets/jest/resolver.js')

/** Follows each package's `react-native` field, as Metro does. */
function packageFilter(manifest) {
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined }
  const entry = manifest['react-native']
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest
}

module.exports = (request, options) => resolveForWorklets(request, { ...options, packageFilter })
