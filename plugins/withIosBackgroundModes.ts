import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/**
 * Replaces the `UIBackgroundModes` that libraries add with `modes`. This can turn off background
 * audio on iOS alone, whereas expo-audio's own option also removes Android's foreground service.
 * List it before the libraries in app.json, because mods run in reverse order.
 */
const withIosBackgroundModes: ConfigPlugin<{ modes: string[] }> = (config, { modes }) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modes;
    return modConfig;
  });

export default withIosBackgroundModes;
