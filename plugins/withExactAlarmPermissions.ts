import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** USE_EXACT_ALARM exists from API 33. Both are granted at install on the levels that they cover. */
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/**
 * Without these permissions, Android 12 and later may deliver a notification an hour late.
 * `android.permissions` in the app config cannot express `maxSdkVersion`.
 */
const withExactAlarmPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((permission) => permission.$['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return manifestConfig;
  });

export default withExactAlarmPermissions;
