/** Each layer, with the folders that it must not import from. */
const FORBIDDEN = {
  domain: ['src', 'functions'],
  'functions/src': ['src'],
  src: ['functions'],
  'src/screens': ['src/navigation', 'src/services', 'src/redux'],
  'src/hooks': ['src/navigation', 'src/screens'],
  'src/components': [
    'src/navigation',
    'src/screens',
    'src/hooks',
    'src/services',
    'src/redux',
  ],
  'src/services': [
    'src/navigation',
    'src/screens',
    'src/hooks',
    'src/components',
    'src/redux',
  ],
  'src/redux': [
    'src/navigation',
    'src/screens',
    'src/hooks',
    'src/components',
    'src/services',
  ],
};

const SHIPPED = [
  'src',
  'domain',
  'functions',
  'scripts',
  'App.tsx',
  'index.js',
];

const without = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'functions/lib', 'test-results'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...Object.entries(FORBIDDEN).map(([target, from]) => ({
            target,
            from,
          })),
          { target: SHIPPED, from: ['dev', 'test'] },
          {
            target: ['App.tsx', 'src/!(device)/**', 'src/device/*'],
            from: 'src/device/phone',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // One function writes the log, and keeps personal data out of it.
      files: ['src/**', 'domain/**', 'functions/src/**'],
      excludedFiles: 'functions/src/common/failures.ts',
      rules: { 'no-console': 'error', ...without('firebase-functions/logger') },
    },
    { files: ['domain/**'], rules: without('firebase*', 'react*') },
    {
      files: ['src/services/**'],
      rules: without('react', 'react-redux', '@reduxjs/*'),
    },
  ],
};
