/** Settings for a suite that runs on plain Node. */
module.exports = suite => ({
  displayName: suite,
  rootDir: '../..',
  roots: [`<rootDir>/test/${suite}`],
  transform: {
    '\\.(js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          '@babel/preset-typescript',
          ['@babel/preset-react', { runtime: 'automatic' }],
        ],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
  // These are published only as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!.*(iconv-lite|is-stream|zip-stream|compress-commons|crc32-stream|readdir-glob)/)',
  ],
  testTimeout: 90_000,
  maxWorkers: 2,
  restoreMocks: true,
});
