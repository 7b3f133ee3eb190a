const { availableParallelism } = require('node:os');

const SOURCE_PATTERN = '\\.(m?js|tsx?)$';
const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.ts$';

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    [SOURCE_PATTERN]: [
      'babel-jest',
      {
        babelrc: false,
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  // These packages are published only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!(uuid|@exodus/bytes|@op-engineering/op-sqlite|jose)/)'],
  modulePathIgnorePatterns: ['<rootDir>/(web|backend|dev|mobile)/(dist|build|.cache|.data)/'],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/mobile/src'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['\\.(node|emulator)\\.test\\.ts$'],
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        { configFile: './mobile/babel.config.js', plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      'node_modules/(?!([^/]*react-native[^/]*|@react-navigation|@gorhom|@shopify|@notifee|@bam.tech|@op-engineering|@exodus|uuid|standard-navigation|react-error-boundary)/)',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/src/testing/setup.ts'],
  };
}

module.exports = {
  // The default leaves a core unused, which on two cores means running serially.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,backend,web,dev}/**/*.test.ts', '<rootDir>/mobile/**/*.node.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeProject, displayName: 'emulator', testRegex: EMULATOR_TEST_PATTERN },
  ],
};
