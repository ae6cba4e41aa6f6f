// Name prefixes of the packages that publish JSX, Flow or ES modules.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'victory',
];

function createPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/screens/**/*.test.js',
      '<rootDir>/test/services/device/**/*.test.js',
      `<rootDir>/test/**/*.${platform}.test.js`,
    ],
    // A file named *.ios.test.js or *.android.test.js runs on that platform only.
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.js$`],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro loads this package's source. Its CommonJS build warns of an outdated JSX transform.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/mockLibraries.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsoleOutput.js',
      '<rootDir>/test/setup/setTimeouts.js',
      '<rootDir>/test/setup/collectGarbage.js',
    ],
  };
}

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/{components,domain,presenters,exports,store,services,utils,plugins,dev}/**/*.test.js',
      ],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/', '\\.(ios|android)\\.test\\.js$'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
