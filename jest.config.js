const alias = { '^@/(.*)$': '<rootDir>/src/$1' }

function babelFor(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$']
  return [transformer, { ...options, plugins: ['./test/phone/metroImport.js'] }]
}

// *.test.ts is logic, run in plain Node. *.test.tsx needs React Native, and runs once for each phone platform.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: '<rootDir>/test/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.svg$': '<rootDir>/test/support/svgTransform.js',
    '^(?!.*node_modules).+\\.tsx?$': babelFor(platform),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|nitro-core|standard-navigation).+js$',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  moduleNameMapper: alias,
})

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/embed'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': '<rootDir>/test/support/typescriptTransform.js' },
      moduleNameMapper: alias,
      setupFilesAfterEnv: ['<rootDir>/test/support/seed.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
}
