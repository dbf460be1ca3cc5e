const reactNativeConfig = require('@react-native/eslint-config/flat');

const TOOLING = ['dev', 'test', 'scripts'];
const TEST_FILES = ['**/*.test.*', '**/*.spec.*', 'test/**'];

const NO_REACT_NATIVE = {
  regex: '^(react$|react-native|@react-native|@react-navigation)',
  message: 'This layer runs under plain Node and must not import React Native.',
};
const NO_RAW_TEXT = {
  regex: '^react-native$',
  importNames: ['Text'],
  message: 'Use components/AppText, which applies the theme fonts.',
};
const NO_DEVICE_CODE = {
  regex:
    '(\\.device$|/createDeviceServices$|/specs/|^@notifee/|^@iternio/|^@sayem314/|datetimepicker$|^react-native-(mmkv|sound|audio-api|permissions|localize)$)',
  allowTypeImports: true,
  message:
    'Only *.device files import native-only code. Read the service from useServices().',
};

/** Returns a config that stops `files` from importing the `directories` or matching the `patterns`. */
function restrictImports(files, directories, patterns, ignores = []) {
  const layerPattern = {
    regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    message:
      'Imports go one way: screens > components, store, services > content > domain.',
  };
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [layerPattern, ...patterns]},
      ],
    },
  };
}

module.exports = [
  {ignores: ['build/', 'android/', 'ios/', 'coverage/']},
  ...reactNativeConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-bitwise': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/server/{frame,panel}.js'],
    languageOptions: {
      globals: {
        location: 'readonly',
        Element: 'readonly',
        getComputedStyle: 'readonly',
        TextDecoderStream: 'readonly',
      },
    },
  },
  {
    files: ['index.js'],
    rules: {
      'no-restricted-imports': ['error', {patterns: ['./dev/*', './test/*']}],
    },
  },
  restrictImports(['App.tsx', 'screens/**/*.{ts,tsx}'], TOOLING, [
    NO_RAW_TEXT,
    NO_DEVICE_CODE,
  ]),
  restrictImports(
    ['components/**/*.{ts,tsx}'],
    [...TOOLING, 'screens', 'store'],
    [NO_RAW_TEXT, NO_DEVICE_CODE],
    ['components/AppText.tsx'],
  ),
  restrictImports(
    ['store/**/*.{ts,tsx}', 'config/**/*.ts'],
    [...TOOLING, 'screens', 'components'],
    [NO_DEVICE_CODE],
  ),
  restrictImports(
    ['services/**/*.{ts,tsx}'],
    [...TOOLING, 'screens', 'components', 'store'],
    [],
  ),
  restrictImports(
    ['content/**/*.ts'],
    [...TOOLING, 'screens', 'components', 'store', 'services'],
    [NO_REACT_NATIVE],
  ),
  restrictImports(
    ['domain/**/*.ts'],
    [...TOOLING, 'screens', 'components', 'store', 'services', 'content'],
    [NO_REACT_NATIVE],
  ),
];
