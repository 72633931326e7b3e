const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const [babelJestPath, babelOptions] = require('jest-expo/jest-preset').transform['\\.[jt]sx?$'];

const toolchainKey = hash(
  'sha1',
  [
    readFileSync(module.filename),
    require('@babel/core').version,
    require('babel-preset-expo/package.json').version,
    require('jest-expo/package.json').version,
    require('react-native-worklets/package.json').version,
  ].join('\0'),
);

/**
 * Creates jest-expo's Babel transformer with a cache key that omits `platform` where the output
 * does not depend on it, so that React Native is transformed once for both platforms.
 */
function createTransformer({ platform }) {
  const { process } = require(babelJestPath).createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform },
  });

  function getCacheKey(sourceText, sourcePath, { config, instrument }) {
    // Outside production builds, `process.env.EXPO_OS` is the only platform value that is inlined.
    const platformKey = sourceText.includes('EXPO_OS') ? platform : '';
    const relativePath = path.relative(config.rootDir, sourcePath);
    return hash(
      'sha1',
      [toolchainKey, platformKey, instrument, relativePath, sourceText].join('\0'),
    );
  }

  return { canInstrument: true, process, getCacheKey };
}

module.exports = { createTransformer };
