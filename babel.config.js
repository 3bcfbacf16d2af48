const { join } = require('node:path')
const { inlineRequiresPlugin } = require('metro-transform-plugins')

/**
 * In these, an imported module runs when it is first used, so a launch runs only the code that it needs. None of them
 * relies on the side effects of a named import. The SSH library does, which rules out Metro's own inlineRequires.
 */
const importsLazily = (file = '') =>
  file.startsWith(join(__dirname, 'src')) ||
  /node_modules[\\/](@react-navigation|@tanstack|react-native-svg)[\\/]/.test(file)

const isEsModule = (source) => /^(\.|@\/|react-native-web\/)/.test(source) && !/\.(json|png)$/.test(source)

// A default import is wrapped in case it is CommonJS, and a wrapped one is not inlined. Of those left, one is slow.
const toRequires = { importInterop: (source) => (isEsModule(source) ? 'none' : 'babel'), lazy: ['color'] }

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: importsLazily,
      // The testing library adds its hooks as it loads, and React Native's codegen reads the exports of a spec.
      exclude: (file = '') => /\.test\.tsx$|[\\/]fabric[\\/]/.test(file),
      plugins: [
        ['@babel/plugin-transform-modules-commonjs', toRequires],
        [inlineRequiresPlugin, { ignoredRequires: ['react', 'react/jsx-runtime', 'react-native'] }],
      ],
    },
  ],
}
