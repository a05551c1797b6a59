import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { findElements, mergeElements } from './support/androidManifest';
import { findAndroidLibraries } from './support/autolinking';
import { compareSets, compareSettings } from './support/compare';
import { readText } from './support/files';
import { findEntries } from './support/patterns';

const RELEASE_PERMISSIONS = ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'VIBRATE'];

// The additions are for Metro, the dev client's server discovery and React Native's debug overlay.
const DEBUG_PERMISSIONS = [
  ...RELEASE_PERMISSIONS,
  'INTERNET',
  'CHANGE_WIFI_MULTICAST_STATE',
  'SYSTEM_ALERT_WINDOW',
];

const APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'true',
  // Backup rules could exclude AsyncStorage's database.
  'android:dataExtractionRules': undefined,
  'android:fullBackupContent': undefined,
  'android:enableOnBackInvokedCallback': 'false',
};

const RELEASE_METADATA = {
  'com.google.ar.core': 'optional',
  'com.google.mlkit.vision.DEPENDENCIES': undefined,
};

const GRADLE_PROPERTIES = {
  AsyncStorage_db_size_in_MB: '1024',
  'expo.camera.barcode-scanner-enabled': 'false',
};

/** `gradleProjects` and the result are in ascending priority. */
function readManifests(gradleProjects: string[], buildType: 'debug' | 'release'): string[] {
  return gradleProjects
    .flatMap((project) => [join(project, 'src/main'), join(project, 'src', buildType)])
    .map((sourceSet) => join(sourceSet, 'AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readText(path));
}

function listPermissions(manifests: string[]): string[] {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => [...mergeElements(manifests, tagName).keys()])
    .map((name) => name.replace('android.permission.', ''));
}

function checkReleaseManifest(manifests: string[]): string[] {
  const applications = manifests.flatMap((manifest) => findElements(manifest, 'application'));
  const application = Object.fromEntries(
    applications.flatMap((element) => Object.entries(element)),
  );
  const activity = mergeElements(manifests, 'activity').get('.MainActivity') ?? {};
  const features = [...mergeElements(manifests, 'uses-feature').keys()];
  const metadata = Object.fromEntries(
    [...mergeElements(manifests, 'meta-data')].map(([name, element]) => [
      name,
      element['android:value'],
    ]),
  );

  return [
    ...compareSets('android release permissions', listPermissions(manifests), RELEASE_PERMISSIONS),
    ...compareSets('android <uses-feature>', features, []),
    ...compareSettings('android <application>', application, APPLICATION_ATTRIBUTES),
    ...compareSettings('android <activity>', activity, { 'android:screenOrientation': 'portrait' }),
    ...compareSettings('android <meta-data>', metadata, RELEASE_METADATA),
  ];
}

export function checkAndroidConfig(projectRoot: string): string[] {
  const gradleProjects = [...findAndroidLibraries(projectRoot), join(projectRoot, 'android/app')];
  const debugPermissions = listPermissions(readManifests(gradleProjects, 'debug'));
  const propertiesText = readText(projectRoot, 'android/gradle.properties');
  const properties = findEntries(propertiesText, /^([\w.-]+)=(.*)$/gm);

  return [
    ...checkReleaseManifest(readManifests(gradleProjects, 'release')),
    ...compareSets('android debug permissions', debugPermissions, DEBUG_PERMISSIONS),
    ...compareSettings('gradle.properties', properties, GRADLE_PROPERTIES),
  ];
}
