const { join } = require('node:path');

/** Packages that ship modules which Metro compiles for the phone. */
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'lucide',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = preset.transform['\\.[jt]sx?$'];
  const compile = ['babel-jest', { ...babel, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: join(__dirname, '..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/phone/mocks/nativeModules.tsx'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './phone/startServer.cjs',
  testTimeout: 240_000,
  maxWorkers: 2,
};
