const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

const { BATCHED_FILES } = require('./test/support/batched-files');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Imports point one way: screens; components; hooks; lib; service interfaces.
const layerZones = [
  { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e', './server'] },
  {
    target: ['./src/components', './src/hooks', './src/lib', './src/services'],
    from: './src/screens',
  },
  { target: ['./src/lib', './src/services'], from: ['./src/components', './src/hooks'] },
  {
    target: ['./src/screens', './src/components', './src/hooks', './src/lib', './src/navigation'],
    from: './src/services/device',
    message: 'Device implementations reach the app through AppServices.',
  },
];

const phosphorBarrel = {
  name: 'phosphor-react-native',
  message: 'The barrel adds 6 MB to the bundle. Import phosphor-react-native/src/icons/<Name>.',
};
const phosphorModules = {
  group: ['phosphor-react-native', 'phosphor-react-native/**'],
  message: 'Import icons from @/components/icons.',
};
const tamaguiKit = {
  name: 'tamagui',
  message: 'Metro bundles the whole kit. Import @tamagui/core or @tamagui/stacks.',
};
const flashList = {
  name: '@shopify/flash-list',
  importNames: ['FlashList', 'AnimatedFlashList'],
  message: 'It throws when its data shrinks. Use VirtualList from @/components/ui/virtual-list.',
};
const dateFnsBarrel = {
  name: 'date-fns',
  allowTypeImports: true,
  message: 'Metro bundles every function. Import date-fns/<name>.',
};
const localDateFunctions = {
  regex: '^date-fns/(endOfDay|isToday|isTomorrow|isYesterday|lightFormat|startOfDay)$',
  message: 'After travel, Date keeps the old time zone on Hermes. Use @/lib/time-zone.',
};

// Node and Chromium implement these, so no test fails on them.
const hermesMessage = 'Hermes does not implement it.';
const missingHermesApis = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: hermesMessage })),
  ...['formatRange', 'toSorted'].map((property) => ({ property, message: hermesMessage })),
];

const localeCompare = {
  property: 'localeCompare',
  message: 'Hermes can create a collator for every call. Use compareText from @/lib/format/text.',
};

// The browser preview and Jest honor these props, and a phone does not.
const ineffectiveAccessibilityProps = [
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS ignores it, and Android drops it with a flattened view. Use useAnnouncement.',
  },
  {
    selector:
      'JSXOpeningElement:has(> JSXAttribute[name.name="role"][value.value="img"]):not(:has(> JSXAttribute[name.name=/^(accessible|collapsable)$/]))',
    message: 'The view is flattened and its label lost. Use LabeledGraphic, or set accessible.',
  },
];

const nullQueryAssertion = {
  selector:
    'MemberExpression[property.name="toBeNull"][object.arguments.0.callee.property.name=/^queryBy/]',
  message:
    'Each failure prints the whole fiber tree, which takes seconds. Use not.toBeOnTheScreen.',
};

module.exports = defineConfig(
  { ignores: ['server/', 'dist/', 'ios/', 'android/', '**/.expo/', 'src/lib/api/generated/'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // These rules parse every imported module to repeat checks that TypeScript makes.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Tamagui and React Navigation take their types from an interface that only extends ours.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands in what differs.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [tamaguiKit, dateFnsBarrel, flashList],
          patterns: [phosphorModules, localDateFunctions],
        },
      ],
      'no-restricted-properties': ['error', ...missingHermesApis, localeCompare],
      'no-restricted-syntax': ['error', ...ineffectiveAccessibilityProps],
    },
  },
  { files: TEST_FILES, rules: { 'no-restricted-syntax': ['error', nullQueryAssertion] } },
  {
    files: BATCHED_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['mock', 'doMock', 'unmock', 'resetModules'].map((property) => ({
          object: 'jest',
          property,
          message:
            'A batch shares its modules. Add the file to UNBATCHED_FILES in test/support/batched-files.js.',
        })),
        { property: 'only', message: 'It would skip the other files of the batch.' },
      ],
    },
  },
  {
    files: ['src/components/icons/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [phosphorBarrel] }] },
  },
  {
    files: ['src/components/ui/virtual-list.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [phosphorModules] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
