// Each test in test/phone runs twice: with React Native's iOS code, and with its Android code.
const TO_COMPILE = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/',
  'd3-',
  'internmap',
  'p-(queue|limit|timeout|map)',
  'yocto-queue',
  'rbush',
  'quickselect',
];
const ALREADY_COMPILED = ['/node_modules/expo-router/build/', '/node_modules/@react-native/babel-preset/'];
const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset.js`);
  const [, babelOptions] = preset.transform[SOURCE_FILES];
  const plugins = [require.resolve('./test/phone/support/requireContext.cjs')];
  // Jest has no UI thread to copy worklets to, and preparing them is the slowest part of compiling.
  const presets = [['babel-preset-expo', { worklets: false, reanimated: false }]];
  const babel = [
    require.resolve('./test/phone/support/compileOnce.cjs'),
    { ...babelOptions, configFile: false, presets, plugins },
  ];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    transform: { [SOURCE_FILES]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE.join('|')})`, ...ALREADY_COMPILED],
    globalSetup: './test/phone/support/startServer.cjs',
    setupFilesAfterEnv: ['./test/phone/support/nativeModules.js', './test/phone/support/closeApp.js'],
  };
}

// Expo's fetch needs a phone. This leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Allows for compiling React Native on a first run.
  testTimeout: 180_000,
};
