// Packages that ship untranspiled JSX or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'nativewind',
  'nanoid',
  'd3-',
  'internmap',
  'fast-check',
  'pure-rand',
]

// Code that imports no React Native module runs once, in plain Node.
const PLATFORM_FREE_DIRECTORIES = [
  'test/domain',
  'test/services/receiver',
  'test/services/solar',
  'test/services/storage',
  'test/stores',
  'test/scripts',
].map((directory) => `<rootDir>/${directory}/`)

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/bridge/node_modules/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: PLATFORM_FREE_DIRECTORIES,
    testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
    // The preset transforms only .js files, and the d3 packages ship .mjs.
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhoneTests.js'],
  }
}

module.exports = {
  passWithNoTests: false,
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: PLATFORM_FREE_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
      transform: { '\\.m?js$': 'babel-jest' },
      // Reading a global through the test sandbox is slow inside numeric loops.
      sandboxInjectedGlobals: ['Math', 'Number'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
}
