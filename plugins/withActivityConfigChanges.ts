import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** A Bluetooth keyboard that connects changes `navigation`, and a folding screen can change `density`. */
const HANDLED_CHANGES = ['navigation', 'density', 'fontScale'];

/** Android would recreate the Activity on these, and the app would settle a running session as killed. */
const withActivityConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const templateChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...templateChanges, ...HANDLED_CHANGES]),
    ].join('|');
    return manifestConfig;
  });

export default withActivityConfigChanges;
