const HERMES_MAX_PROPERTIES = 196_607

/** As Metro's `import()` ends: it copies every key of what is not an ES module, such as a JSON file. */
module.exports = async (exports) => {
  if (exports?.__esModule) return exports
  if (Object.keys(exports).length > HERMES_MAX_PROPERTIES) throw new RangeError('Property storage exceeds its limit')
  return { ...exports, default: exports }
}
