// A browser has no UI thread to copy worklets to, and preparing Reanimated's own is the slowest part of a build.
const withoutWorklets = [['babel-preset-expo', { worklets: false, reanimated: false }]];

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: (file) => file?.includes('node_modules'), presets: withoutWorklets }],
};
