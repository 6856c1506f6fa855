// A layer may import only from the layers after it.
const LAYERS = [
  'app',
  'components',
  'store',
  'services',
  'theme',
  'utils',
  'types',
];

const ENGINE_ONLY = {
  name: 'react-native-video',
  message: 'Only the player engine talks to react-native-video.',
};

function boundaries(layer, paths) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    { group: ['../*'], message: 'Use a path alias to leave a folder.' },
    ...above.map(name => ({
      group: [`@${name}/*`],
      message: `src/${layer} sits beneath src/${name}.`,
    })),
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:prettier/recommended'],
  ignorePatterns: [
    'dist/',
    'build/',
    'test-results/',
    'vendor/',
    'ios/',
    '!.eslintrc.js',
  ],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.js', 'tools/**', 'e2e/**', '__tests__/**'],
      env: { node: true, es2022: true },
    },
    {
      files: ['e2e/**', '__tests__/**'],
      env: { browser: true, jest: true },
    },
    {
      files: ['index.ts', '{src,tools,web}/**/*.{ts,tsx,mts}'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    ...LAYERS.map(layer => ({
      files: [`src/${layer}/**`],
      rules: boundaries(layer, [ENGINE_ONLY]),
    })),
    {
      files: ['src/services/player/engine*'],
      rules: boundaries('services', []),
    },
  ],
};
