const { join } = require('node:path')

const runsAtLaunch = (file = '') =>
  file.startsWith(join(__dirname, 'src')) || /node_modules[\\/](zod|@react-navigation|@tanstack)[\\/]/.test(file)

const isEsModule = (source) => /^(\.|@\/|zod\/|react-native-web\/)/.test(source) && !/\.(json|png)$/.test(source)

// With Metro's inlineRequires, a module runs when it is first used. That leaves out any import that is wrapped in case
// it is CommonJS, as each default import is, so the wrapper is dropped wherever it cannot be needed.
const toPlainRequires = {
  importInterop: (source) => (isEsModule(source) ? 'none' : 'babel'),
  lazy: ['color'],
}

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: runsAtLaunch, plugins: [['@babel/plugin-transform-modules-commonjs', toPlainRequires]] }],
}
