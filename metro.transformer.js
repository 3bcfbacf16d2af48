const { hash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { join } = require('node:path')
const { build } = require('esbuild')
const withSvg = require('react-native-svg-transformer/expo')

const ZOD_IN_USE = /src[\\/]lib[\\/]zod\.ts$/
/** When one of these changes, what Metro has cached is out of date. */
const DECIDING_FILES = ['babel.config.js', 'package-lock.json']

/** zod/mini is made for tree shaking, which Metro does not do. Unshaken, it is a quarter of what a launch loads. */
async function shake(contents) {
  const stdin = { contents, loader: 'ts', resolveDir: __dirname }
  const { outputFiles } = await build({ stdin, bundle: true, format: 'esm', write: false })
  return outputFiles[0].text
}

module.exports = {
  transform: async (file) =>
    withSvg.transform(ZOD_IN_USE.test(file.filename) ? { ...file, src: await shake(file.src) } : file),
  getCacheKey: () => DECIDING_FILES.map((name) => hash('sha1', readFileSync(join(__dirname, name)))).join(),
}
