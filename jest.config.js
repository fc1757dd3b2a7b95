const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@material-symbols',
  '@open-draft',
  '@shopify/flash-list',
  'color[^/]*',
  'nanoid',
  'react-error-boundary',
  'rettime',
  'standard-navigation',
  'until-async',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  // msw and the Socket.IO stand-in need their Node builds.
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  // Jest runs CommonJS, so the lazy screens' `import()` becomes `require()`.
  transform: { '\\.(js|mjs|jsx|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }] },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/setup/SvgAsset.tsx' },
  globalSetup: '<rootDir>/test/setup/setTimeZone.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeLibraries.ts'],
  // The first render in a file includes transforming React Native when the cache is cold.
  testTimeout: 60_000,
};
