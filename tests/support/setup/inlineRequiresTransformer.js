const { createTransformer } = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');

const babelConfig = require('../../../babel.config');

// Like Metro, evaluates an imported module on first use. Presets run last to first, so the plugin
// sees the `require` calls that the React Native preset generates.
module.exports = createTransformer({
  ...babelConfig,
  configFile: false,
  presets: [{ plugins: [inlineRequiresPlugin] }, ...babelConfig.presets],
});
