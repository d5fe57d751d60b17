import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_MB = 256;

/** Raises AsyncStorage's 6 MB total on Android, which a few hundred long answers would fill. */
export const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MB),
    );
    return mod;
  });
