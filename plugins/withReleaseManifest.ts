import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

// expo-camera declares the ML Kit entry, which makes Google Play download a barcode scanner.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`;

/**
 * Removes network access and the barcode scanner from Android release builds only. A debug build
 * needs both to connect to Metro, and `android.blockedPermissions` applies to every build type.
 */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withReleaseManifest;
