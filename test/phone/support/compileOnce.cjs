// babel-jest, with one result for both platforms where a file cannot tell them apart, which nearly all cannot.
const babelJest = require('babel-jest');

const compiled = new Map();

exports.createTransformer = (babelOptions) => {
  const { getCacheKey, process } = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey,
    process(source, file, options) {
      const key = source.includes('EXPO_OS') ? `${file} ${babelOptions.caller.platform}` : file;
      if (compiled.get(key)?.source !== source)
        compiled.set(key, { source, result: process(source, file, options) });
      return compiled.get(key).result;
    },
  };
};
