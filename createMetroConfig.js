const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

/** `projectRoot` is the repository for the production entry, and `dev/` for the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  return withNativeWind(config, {
    input: path.join(__dirname, 'utils/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = {createMetroConfig};
