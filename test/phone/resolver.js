const resolveWithWorklets = require('react-native-worklets/jest/resolver')

const asMetroReads = (manifest) =>
  typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest

/** Gives Jest the files of each library that a phone build has. */
module.exports = (request, options) => resolveWithWorklets(request, { ...options, packageFilter: asMetroReads })
