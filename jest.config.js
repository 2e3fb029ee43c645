const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'kysely',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
];

const sharedConfig = {
  // Babel needs a minute for the parser's ES modules. The CommonJS build is the same code with English built in.
  moduleNameMapper: {
    '^bible-passage-reference-parser/esm/.*': 'bible-passage-reference-parser/cjs/en_bcv_parser.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `.test.tsx` files and the tests of the adapters run once under each phone preset. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup-library-mocks.ts'],
  };
}

module.exports = {
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
