const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-biometrics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-tcp-socket',
];

// Each layer may import the layers after it, and none before it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'theme'],
  ['features'],
  ['sync'],
  ['services'],
  ['platform'],
  ['domain'],
];
const HEADLESS_DIRECTORIES = ['features', 'sync', 'services', 'domain'];

function restrictImports(directory, higherDirectories) {
  const patterns = [
    {
      group: ['**/dev/**', '**/test/**'],
      message: 'The app must build without dev/ and test/.',
    },
    ...higherDirectories.map(higherDirectory => ({
      group: [`**/../${higherDirectory}/*`, '!../services/schema'],
      message: `${directory}/ must not depend on ${higherDirectory}/.`,
    })),
  ];
  if (directory !== 'platform') {
    patterns.push({
      group: [...DEVICE_LIBRARIES, '**/platform/native/*'],
      message: 'Use the Platform that App receives.',
    });
  }
  const paths = HEADLESS_DIRECTORIES.includes(directory)
    ? ['react', 'react-native']
    : [];
  return {
    files: [`src/${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: {'no-restricted-imports': ['error', {paths, patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/coverage/', '/server/', 'schema.d.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        curly: 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory =>
        restrictImports(directory, LAYERS.slice(0, layerIndex).flat()),
      ),
    ),
  ],
};
