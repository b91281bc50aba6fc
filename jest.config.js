const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test/support'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest_setup.ts'],
    moduleNameMapper: {
      ...aliases,
      // Metro bundles these from source, where the worklets plugin can find their worklets.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|standard-navigation|react-error-boundary|color))',
    ],
  };
}

/** The sync code against a spawned server, which needs Node's own network stack. */
const syncProject = {
  displayName: 'sync',
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: aliases,
};

module.exports = {
  testTimeout: 60_000,
  projects: [createPhoneProject('ios'), createPhoneProject('android'), syncProject],
};
