const DEV_DIRECTORIES = ['bench', 'dev', 'test'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-vision-camera',
];

const REACT_PACKAGES = ['react', 'react-native', 'react-i18next', 'zustand'];

const UI_LAYERS = ['screens', 'components', 'hooks'];

/** Builds an override that forbids `files` to import from `directories` or `packages`. */
function restrictImports(files, directories, packages) {
  const group = [...DEV_DIRECTORIES, ...directories].flatMap(directory => [
    `./${directory}/**`,
    `../**/${directory}/**`,
  ]);
  const paths = [
    ...packages,
    { name: 'zod', message: "Import 'zod/v3', which adds a fifth of the bytecode." },
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [{ group, message: 'See the layers in docs/architecture.md.' }] },
      ],
    },
  };
}

function restrictUiLayer(files, directories) {
  return restrictImports(files, ['native', ...directories], NATIVE_ONLY_PACKAGES);
}

function restrictCoreLayer(files, directories) {
  return restrictImports(
    files,
    ['native', ...UI_LAYERS, ...directories],
    [...NATIVE_ONLY_PACKAGES, ...REACT_PACKAGES],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'build/', 'dist/', 'coverage/', 'test-results/'],
  overrides: [
    restrictImports(['index.js'], [], []),
    restrictUiLayer(['src/*.tsx', 'src/screens/**'], []),
    restrictUiLayer(['src/components/**', 'src/hooks/**'], ['screens']),
    restrictCoreLayer(['src/services/**'], []),
    restrictCoreLayer(['src/storage/**'], ['services']),
    restrictCoreLayer(['src/constants/**', 'src/i18n/**', 'src/utils/**'], ['services', 'storage']),
    restrictUiLayer(['src/device/**'], [...UI_LAYERS, 'services', 'storage']),
    restrictImports(['src/native/**'], [...UI_LAYERS, 'services', 'storage'], []),
    {
      files: ['index.js', 'src/**'],
      rules: {
        // Log output reaches logcat, where it could expose numbers, positions or medical data.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['setTimeout', 'setInterval'].map(name => ({
            name,
            message: 'JS timers pause with the activity. Use Clock.startTimer.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now', message: 'Use Clock.getTime.' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
            property => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
          ),
        ],
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
