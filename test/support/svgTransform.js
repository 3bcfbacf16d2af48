const code = 'exports.default = "Svg"'

module.exports = { process: () => ({ code }), getCacheKey: () => Buffer.from(code).toString('hex') }
