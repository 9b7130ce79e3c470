const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@gluestack-ui',
  '@shopify',
];

/** The tests beside the source run once as iOS and once as Android. */
const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/set-up.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
