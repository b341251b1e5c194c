const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

const ESM_ONLY_PACKAGES = ['@noble', 'request-filtering-agent', 'make-plural'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    modulePathIgnorePatterns: ['<rootDir>/.cache/'],
    transform: { '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  };
}

/** Name prefixes of the packages that leave their compilation to the app's bundler. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide',
  '@?firebase',
];

/** Runs the app's code for `platform` on top of the fake native modules in test/phone/support/. */
function createPhoneProject(platform) {
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } };
  const swcTransform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `"${platform}"` } } },
  };

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    // Only React Native's own Flow sources need Babel, which is several times slower on a cold cache.
    transform: {
      '/node_modules/@?react-native/.+\\.js$': ['babel-jest', babelOptions],
      '\\.m?js$': ['@swc/jest', { jsc: { parser: { syntax: 'ecmascript', jsx: true }, transform: swcTransform } }],
      '\\.tsx?$': ['@swc/jest', { jsc: { transform: swcTransform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${[...UNCOMPILED_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/**/__tests__/**/*.test.ts', '<rootDir>/test/unit/**/*.test.ts']),
    createNodeProject('emulator', ['<rootDir>/test/{rules,functions,adapters}/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
