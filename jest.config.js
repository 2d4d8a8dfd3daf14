// Runs every test on the iOS preset, and the tests that render (*.test.tsx) on Android's too.
// A *.android.test.tsx file runs on Android's alone.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'react-error-boundary',
];

function createProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,test,dev}/**/${testFilePattern}`],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test'] : [],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      // The sources that Metro bundles, which behave differently from the CommonJS builds.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.md$': '<rootDir>/tools/jestMarkdownTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first rendered test of a run also compiles React Native.
  testTimeout: 300_000,
  // Each rendered test file leaves memory behind, up to the heap limit in one long process.
  workerIdleMemoryLimit: '1GB',
  projects: [createProject('ios', '*.test.{ts,tsx}'), createProject('android', '*.test.tsx')],
};
