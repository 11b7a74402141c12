import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** What each shipped folder may import, besides itself and packages. */
const MAY_IMPORT = {
  rules: [],
  'src/components': ['rules'],
  'src/api': ['rules'],
  'src/app': ['src/api', 'src/components', 'rules'],
  'src/Root.js': ['src', 'rules'],
  'index.js': ['src'],
  server: ['rules'],
  'server/routes': ['server/domain', 'server/lib', 'rules'],
  'server/jobs': ['server/domain', 'server/lib', 'rules'],
  'server/domain': ['server/db', 'server/feeds', 'server/lib', 'rules'],
  'server/db': ['server/lib', 'rules'],
  'server/feeds': ['server/lib', 'rules'],
  'server/lib': ['rules/time.js'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: '.',
  except: [target, ...allowed, 'node_modules'],
}));

// Node and browsers have these, so no test would notice the crash on a phone.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

// Browsers have these. Node 20 does not, and they cannot be counted on in Hermes.
const TOO_NEW = [
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Promise', property: 'try' },
  ...'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'
    .split(' ')
    .map((property) => ({ property, allowObjects: ['z'] })),
].map((entry) => ({ ...entry, message: 'It is too new for a phone.' }));

const SYNTAX_NOT_ON_PHONES = [
  {
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])',
    message: 'Iterator helpers are too new for a phone. Spread it into an array first.',
  },
  {
    selector:
      'MemberExpression[property.name="throwIfAborted"], CallExpression[callee.property.name=/^add(All)?$/] > ObjectExpression > Property[key.name="signal"]',
    message: 'A phone’s AbortSignal lacks `throwIfAborted`, which p-queue calls on any `signal`.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^on[A-Z]/]:has([object.name="Gesture"]):not(:has([property.name="runOnJS"]))',
    message:
      'A phone runs this handler on the UI thread, where our functions crash. Call `.runOnJS(true)` first.',
  },
];

const SLOW_IN_HERMES = [
  { object: 'Intl' },
  { property: 'localeCompare' },
  { property: 'toLocaleString' },
  { property: 'toLocaleDateString' },
  { property: 'toLocaleTimeString' },
].map((entry) => ({ ...entry, message: 'Hermes is slow at this, and has only part of it. See rules/.' }));

const NOT_ON_PHONES = [...MISSING_FROM_HERMES, ...TOO_NEW, ...SLOW_IN_HERMES];

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'crypto',
].map((name) => ({ name, message: 'Only a browser has it.' }));

const REACT_RULES_OFF = Object.fromEntries(
  expo
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((name) => name.startsWith('react'))
    .map((name) => [name, 'off']),
);

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  ...expo,
  {
    settings: {
      // Parsing every package is slow. Expo's stay, since some of them load only on a phone.
      'import/ignore': ['node_modules/(?!expo)'],
      // In seconds. The default runs out in the middle of a run, which then resolves every import again.
      'import/cache': { lifetime: 300 },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/named': 'error',
      'import/no-unresolved': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['rules/**', 'server/**', 'dev/server/**', 'test/**', 'bench/**'],
    ignores: ['test/phone/**'],
    rules: REACT_RULES_OFF,
  },
  // The rule would walk the whole project again for each of these files, and no shipped file imports them.
  { files: ['test/**', 'bench/**'], rules: { 'import/no-cycle': 'off' } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**', 'rules/**'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_ON_PHONES],
      'no-restricted-syntax': ['error', ...SYNTAX_NOT_ON_PHONES],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES,
        { object: 'Date', property: 'now', message: 'Rules take `now` as an argument.' },
      ],
    },
  },
];
