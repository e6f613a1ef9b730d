import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const FINE_LOCATION_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_11_API_LEVEL = '30';

/**
 * Limits the fine-location permission to Android 11 and earlier. expo-location's compass reads the GPS
 * provider's last position, which throws `SecurityException` on older versions with the coarse permission alone.
 */
const withLegacyFineLocation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': FINE_LOCATION_PERMISSION,
      'android:maxSdkVersion': ANDROID_11_API_LEVEL,
    };
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== FINE_LOCATION_PERMISSION,
      ),
      { $: attributes },
    ];
    return manifestConfig;
  });

export default withLegacyFineLocation;
