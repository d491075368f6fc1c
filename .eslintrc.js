const DEVELOPMENT_MODULES = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Shipped code must not import development or test modules.',
};

const NATIVE_SERVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-file-access',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-view-shot',
    '**/platform/*',
  ],
  message: 'Only lib/platform imports a native service library. Use Services.',
};

const NON_DOMAIN_MODULES = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '**/api/*',
    '**/storage/*',
    '**/store/*',
    '**/components/**',
    '**/screens/**',
  ],
  message: 'lib/domain must not import React, React Native or other layers.',
};

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'output/', 'coverage/', 'vendor/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {files: ['test/**'], env: {jest: true}},
    {files: ['bench/**', 'e2e/**', 'scripts/**'], env: {node: true}},
    {files: ['dev/**', 'bench/**', 'e2e/**'], env: {browser: true}},
    restrictImports(
      [
        'App.tsx',
        '{components,lib,locales,navigation,screens,styles,types}/**',
      ],
      [DEVELOPMENT_MODULES, NATIVE_SERVICE_LIBRARIES],
    ),
    restrictImports(['index.js', 'lib/platform/**'], [DEVELOPMENT_MODULES]),
    restrictImports(
      ['lib/domain/**'],
      [DEVELOPMENT_MODULES, NATIVE_SERVICE_LIBRARIES, NON_DOMAIN_MODULES],
    ),
  ],
};
