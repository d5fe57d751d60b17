import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** R8 removes log calls only while it optimizes, and the template's default rules say `-dontoptimize`. */
export const withR8Optimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return mod;
  });
