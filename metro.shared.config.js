const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config of either entry point: the app's or the one in `dev/`. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The address is compiled into cached modules, and a build must never reuse another build's.
  config.cacheVersion = `grader=${process.env.EXPO_PUBLIC_GRADER_URL}`;
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
