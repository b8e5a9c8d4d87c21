const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');
const web = require('jest-expo/web/jest-preset');

const SHIPPED_AS_SOURCE = [
  'react-native(?!-web)',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'react-error-boundary',
  'uuid',
  'supercluster',
  'kdbush',
];

const SOURCE = path.join(path.dirname(module.filename), 'src');
const cacheDirectory = '<rootDir>/../../.cache/jest';

function project({ watchPlugins, ...preset }, own) {
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    cacheDirectory,
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    ...own,
  };
}

/** A test runs as Android too if it asks `isIos`, or tests sessions or pushes, whose services differ. */
function dependsOnPlatform(file) {
  const source = readFileSync(path.join(SOURCE, file), 'utf8');
  return /^runtime\/.*(pushes|session)/.test(file) || source.includes('isIos');
}
const RUN_TWICE = readdirSync(SOURCE, { recursive: true })
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => /\.test\.tsx?$/.test(file) && dependsOnPlatform(file))
  .map((file) => `**/src/${file}`);

const phone = (preset, testMatch) =>
  project(preset, {
    testMatch,
    testPathIgnorePatterns: ['\\.(web|build)\\.test\\.'],
    testEnvironment: '<rootDir>/testing/environment.js',
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  });

module.exports = {
  globalSetup: '<rootDir>/testing/bundle-server.js',
  // With an empty cache, the first test waits for React Native to be compiled.
  testTimeout: 180_000,
  projects: [
    phone(ios, ['**/__tests__/**/*.test.ts?(x)']),
    phone(android, RUN_TWICE),
    project(web, {
      testMatch: ['**/__tests__/**/*.web.test.ts?(x)'],
      moduleNameMapper: {
        ...web.moduleNameMapper,
        '^react-native-web/dist/(exports/.*)': 'react-native-web/dist/cjs/$1',
      },
    }),
    {
      displayName: 'Build',
      roots: ['<rootDir>/src'],
      cacheDirectory,
      testMatch: ['**/__tests__/**/*.build.test.ts'],
    },
  ],
};
