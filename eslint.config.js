const reactNativeConfig = require('@react-native/eslint-config/flat');

const appFiles = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}'];
const INSIDE_TEXT_SELECTOR = 'JSXElement[openingElement.name.name=/Text$/] *';

const browserGlobals = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'caches',
  'crypto',
];

// React Native's configuration does not match the .mts files of the Node scripts.
const includeModuleScripts = config =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config;

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      'build',
      '.dev',
      'test-results',
      'src/services/api/schema.ts',
    ],
  },
  ...reactNativeConfig.map(includeModuleScripts),
  {
    rules: {
      'no-console': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: appFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...browserGlobals.map(name => ({ name, message: 'Phones have no browser API.' })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The root import bundles every icon. Import lucide-react-native/icons/NAME.',
            },
          ],
          patterns: [
            {
              regex: '^(\\.{1,2}/)+(dev|test)(/|$)',
              message: 'The release must build without dev/ and test/.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Put platform differences behind DeviceAdapters.',
        },
        {
          // The preview renders such text, and Prettier can insert it as {' '}.
          selector: `:matches(JSXText[value=/\\S/], JSXExpressionContainer > Literal[value=' ']):not(${INSIDE_TEXT_SELECTOR})`,
          message: 'Phones render text only inside a Text component.',
        },
      ],
    },
  },
  {
    files: ['dev/**', 'benchmarks/**', 'test/e2e/**', 'test/setupJest.js'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['test/setupJest.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
];
