// These packages ship untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@quidone',
  '@shopify/flash-list',
  'gifted-charts-core',
  'fast-check',
  'pure-rand',
];

const commonConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...commonConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    // A global lookup is slow in Jest's sandbox, and the property tests make millions.
    sandboxInjectedGlobals: ['Object', 'Array', 'Symbol', 'Map', 'Set', 'Math', 'JSON', 'Uint8Array'],
    moduleNameMapper: {'^@/(.*)$': '<rootDir>/$1'},
    transform: {'\\.[jt]sx?$': ['babel-jest', {caller: {name: 'metro', platform: 'web', isServer: true}}]},
  };
}

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', platform === 'ios' ? '.android.test.' : '.ios.test.'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/mockNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{contract,db,services,utils,dev,components,test/config}/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/{server,test/server}/**/*.test.ts']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
