import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Keeps `android:supportsRtl="true"`, which expo-localization's `supportsRTL: false` clears. Without it
 * Android ignores `View.setLayoutDirection`, so scroll views, headers and the widget would not mirror.
 */
const withAndroidRtlViews: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'true';
    return manifestConfig;
  });

export default withAndroidRtlViews;
