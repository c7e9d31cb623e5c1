const { omit } = require('es-toolkit');
const path = require('node:path');

// Libraries with no Flow in them go through esbuild, which is many times faster than Babel.
const BY_ESBUILD = [
  '@?firebase',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'd3-[a-z-]+',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-native-[a-z-]+',
  'react-redux',
  'standard-navigation',
  'victory-[a-z-]+/es',
].join('|');
const BY_BABEL = '@?react-native|@?expo';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...omit(preset, ['watchPlugins']),
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    transform: {
      [`/node_modules/(${BY_ESBUILD})/.*\\.(m?js|tsx?)$`]:
        '<rootDir>/test/phone/support/esbuild-transform.js',
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${BY_ESBUILD}|${BY_BABEL})`],
    setupFilesAfterEnv: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/phone/support/engine.ts',
      '<rootDir>/test/phone/support/native-libraries.ts',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 90_000,
  maxWorkers: 2,
};
