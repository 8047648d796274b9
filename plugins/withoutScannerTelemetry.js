const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The Android barcode scanner is ML Kit, which uploads usage data through these components.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const REMOVED_COMPONENTS = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

module.exports = function withoutScannerTelemetry(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [tag, classNames] of Object.entries(REMOVED_COMPONENTS)) {
      const names = classNames.map((className) => `${TRANSPORT_PACKAGE}.${className}`);
      const otherElements = (application[tag] ?? []).filter(
        (element) => !names.includes(element.$['android:name']),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      application[tag] = [...otherElements, ...removals];
    }
    return config;
  });
};
