const { getDefaultConfig } = require('expo/metro-config');

/**
 * The Metro configuration that the phone and browser entries share.
 *
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated on first use, so start-up skips the report, zip and CSV code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
