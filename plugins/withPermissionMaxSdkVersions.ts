import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type MaxSdkVersionByPermission = Record<string, number>;

/**
 * Sets `android:maxSdkVersion` on declared permissions. `tools:node="replace"` makes the manifest
 * merger discard a library's unlimited declaration of the same permission.
 * List it before the libraries in app.json, because mods run in reverse order.
 */
const withPermissionMaxSdkVersions: ConfigPlugin<MaxSdkVersionByPermission> = (
  config,
  maxSdkVersions,
) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const permissions = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];
    for (const [name, maxSdkVersion] of Object.entries(maxSdkVersions)) {
      const permission = permissions.find(({ $ }) => $['android:name'] === name);
      if (!permission) {
        throw new Error(`Cannot set maxSdkVersion ${maxSdkVersion}: ${name} is not declared`);
      }
      Object.assign(permission.$, {
        'android:maxSdkVersion': String(maxSdkVersion),
        'tools:node': 'replace',
      });
    }
    return modConfig;
  });

export default withPermissionMaxSdkVersions;
