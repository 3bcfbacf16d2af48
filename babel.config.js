const { join } = require('node:path')

/**
 * In these, an imported module runs when it is first used, so a launch runs only the code that it needs. None of them
 * relies on the side effects of a named import. Metro's inlineRequires leaves out default imports, such as components.
 */
const importsLazily = (file = '') =>
  file.startsWith(join(__dirname, 'src')) || /node_modules[\\/](zod|@react-navigation|@tanstack)[\\/]/.test(file)

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: importsLazily,
      // The testing library adds its hooks as it loads, which must not happen inside a test.
      exclude: (file = '') => file.endsWith('.test.tsx'),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
}
