const resolveForWorklets = require('react-native-worklets/jest/resolver.js')

/** Follows each package's `react-native` field, as Metro does. */
function packageFilter(manifest) {
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined }
  const entry = manifest['react-native']
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest
}

module.exports = (request, options) => {
  // zip.js offers its parts only to `import`, which Babel has turned into `require` by now.
  const conditions = request.startsWith('@zip.js/') ? ['import'] : options.conditions
  return resolveForWorklets(request, { ...options, conditions, packageFilter })
}
