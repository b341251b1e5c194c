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

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/**/__tests__/**/*.test.ts', '<rootDir>/test/unit/**/*.test.ts']),
    createNodeProject('emulator', ['<rootDir>/test/{rules,functions,adapters}/**/*.test.ts']),
  ],
};
