const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// These packages publish untranspiled source or ES modules.
const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-',
  'internmap',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupNativeModules.ts',
      '<rootDir>/test/support/setupScreens.ts',
    ],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first screen test of a cold run transpiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setupNativeModules.ts',
        '<rootDir>/test/support/setupUnit.ts',
      ],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
