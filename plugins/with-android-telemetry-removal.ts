import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Registers the uploader of ML Kit's usage events. ML Kit has no opt-out; without this service they are dropped. */
const TRANSPORT_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
/** Makes Play services download a scanner interface at installation. The app uses the bundled decoder. */
const MODULE_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';
/** By default, a build with `googleServicesFile` registers with Firebase at its first launch. */
const FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_data_collection_default_enabled'];

/** Disables the requests that the Google libraries in expo-camera and expo-notifications make by themselves. */
const withAndroidTelemetryRemoval: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== TRANSPORT_SERVICE),
      createRemovalMarker(TRANSPORT_SERVICE),
    ];
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== MODULE_DOWNLOAD_KEY),
      createRemovalMarker(MODULE_DOWNLOAD_KEY),
    ];
    return manifestConfig;
  });

/** Returns an element that makes Gradle's manifest merger drop a library's element of the same `name`. */
function createRemovalMarker(name: string): { $: { 'android:name': string; 'tools:node': 'remove' } } {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

export default withAndroidTelemetryRemoval;
