import { join } from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

// A debug build needs these for Metro and the developer menu, so `blockedPermissions` will not do.
const DEBUG_ONLY = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': DEBUG_ONLY.map((name) => ({
    $: { 'android:name': name, 'tools:node': 'remove' },
  })),
};

/** Takes the network away from release builds, and so from every library in them. */
const withOfflineAndroidRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: { manifest } });
      return mod;
    },
  ]);

export default withOfflineAndroidRelease;
